import type { RecordReader, ReleaseRequest } from '@site-records/domain';
import { ncrSubject } from './ncrSubject';
import { stageSubject } from './stageSubject';
import type { Subject } from './subject';

/** Undefined where it is gone or withdrawn. */
export const readSubject = (
  reader: RecordReader,
  request: ReleaseRequest,
): Promise<Subject | undefined> =>
  (request.ncrId ? ncrSubject : stageSubject)(reader, request);
