import { contractType } from './claims/contract';
import { delayEventType } from './claims/delayEvent';
import { letterType } from './claims/letter';
import { defectType } from './defects';
import { delayType } from './diary/delay';
import { deliveryType } from './diary/delivery';
import { diaryDayType } from './diary/diaryDay';
import { siteInstructionType } from './diary/instruction';
import { diarySignoffType } from './diary/signoff';
import { sitePhotoType } from './diary/sitePhoto';
import { drawingType } from './drawings';
import { refuse } from './errors';
import { fileType } from './files';
import { formEntryType, formTemplateType } from './forms';
import {
  itpAttachmentType,
  itpMoveType,
  itpStageResultType,
  itpSummaryType,
  itpTemplateType,
  itpTemplateVersionType,
  itpType,
  stageCheckType,
  ncrType,
  releaseConditionType,
  releaseRequestType,
  testResultType,
} from './itp';
import { locationType } from './locations';
import { spellingType } from './labour/spelling';
import { mailType } from './mail';
import { observationType } from './observations';
import { permitType } from './permits';
import { projectType } from './projects';
import type { RecordType } from './records';
import { rfiType } from './rfis';
import {
  incidentType,
  inductionPassType,
  inductionType,
  inductionWordingType,
  safetyWalkType,
  siteAttendanceType,
  swmsType,
  walkTemplateType,
} from './safety';
import { restorationType } from './restores';
import { missingPhotosType, sealType } from './seals';
import { clientCopyType } from './sending/clientCopy';
import { dispatchType } from './sending/dispatch';
import { internalMarkType } from './sending/internalMark';
import { recipientType } from './sending/recipient';
import { conflictType } from './sync/conflict';
import { companyType, memberType } from './team';

export const RECORD_TYPES: readonly RecordType[] = [
  clientCopyType,
  companyType,
  conflictType,
  contractType,
  defectType,
  delayEventType,
  delayType,
  deliveryType,
  diaryDayType,
  diarySignoffType,
  dispatchType,
  drawingType,
  fileType,
  formEntryType,
  formTemplateType,
  incidentType,
  inductionPassType,
  inductionType,
  inductionWordingType,
  internalMarkType,
  itpAttachmentType,
  itpMoveType,
  itpStageResultType,
  itpSummaryType,
  itpTemplateType,
  itpTemplateVersionType,
  itpType,
  letterType,
  locationType,
  mailType,
  memberType,
  missingPhotosType,
  ncrType,
  observationType,
  permitType,
  projectType,
  releaseConditionType,
  releaseRequestType,
  recipientType,
  rfiType,
  restorationType,
  safetyWalkType,
  sealType,
  siteAttendanceType,
  siteInstructionType,
  sitePhotoType,
  spellingType,
  stageCheckType,
  swmsType,
  testResultType,
  walkTemplateType,
];

const byTable = new Map(RECORD_TYPES.map(type => [type.table, type]));

export const findRecordType = (table: string) => byTable.get(table);

export function recordTypeOf(table: string): RecordType {
  const type = findRecordType(table);
  if (!type) {
    throw refuse.invalid(`There is no table named ${table}.`);
  }
  return type;
}
