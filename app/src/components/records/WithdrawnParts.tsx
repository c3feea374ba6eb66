import {
  asBag,
  dotted,
  drawingType,
  findPart,
  indexKeys,
  recordTypeOf,
  ValueWording,
} from '@site-records/domain';
import { useState, type ReactNode } from 'react';
import { useByline } from '../../hooks/useByline';
import { useDevice } from '../../hooks/useDevice';
import { useRead } from '../../hooks/useRead';
import { useRecordState, type OfRecord } from '../../hooks/useRecordState';
import type { LocalRecords } from '../../infrastructure/records/localRecords';
import { Button } from '../Button';
import { Card } from '../Card';
import { FoldedWithdrawn } from '../Folded';
import { AddBesideContext, type AddBeside } from '../markUp/savedPhotos';
import { StoredFiles } from '../media/StoredFiles';
import { Words } from '../Words';
import { PartWithdrawalContext, type PartWithdrawal } from './partWithdrawal';
import { WithdrawSheet } from './WithdrawSheet';

/** Lets each photo, file or row of the record that is drawn within it offer to be withdrawn, and each of its own photos to be marked up. */
export function WithdrawableParts({
  children,
  ...props
}: OfRecord & { children: ReactNode }) {
  const { type, record } = props;
  const { writer } = useDevice();
  const { mayChange, mayMovePart, withdrawPart } = useRecordState(props);
  const [asked, setAsked] = useState<{ id: string; what: string }>();
  const offer: PartWithdrawal = (id, what) => {
    const part = findPart(type.fields, asBag(record), id);
    return part && !part.needed && mayMovePart(part.addedBy)
      ? () => setAsked({ id, what })
      : undefined;
  };
  const addBeside: AddBeside = id => {
    const { list = '' } = findPart(type.fields, asBag(record), id) ?? {};
    return mayChange && type.fields[list]?.is.setBy === 'anyone'
      ? copyId => writer.update(type, record, { [list]: [copyId] })
      : undefined;
  };
  return (
    <PartWithdrawalContext.Provider value={offer}>
      <AddBesideContext value={addBeside}>{children}</AddBesideContext>
      {asked && (
        <WithdrawSheet
          what={asked.what}
          onWithdraw={reason => withdrawPart(asked.id, reason)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </PartWithdrawalContext.Provider>
  );
}

async function readParts(records: LocalRecords, table: string, id: string) {
  const type = recordTypeOf(table);
  const record = await records.get(type, id);
  const wording = await ValueWording.for(records, type, asBag(record ?? {}));
  return (record?.withdrawnParts ?? []).map(part => ({
    ...part,
    name: wording.ofPart(part).name,
    // A drawing opens only under a banner that says whether to build from it.
    fileIds: type === drawingType ? [] : part.fileIds,
  }));
}

/** Each withdrawn part of a record, with its reason and a way to put it back. */
export function WithdrawnPartCards(props: OfRecord) {
  const { type, record } = props;
  const { mayMovePart, putBackPart } = useRecordState(props);
  const byline = useByline(indexKeys(type, record).projectId);
  const parts = useRead(readParts, type.table, record.id).data ?? [];
  return parts.map(({ id, name, reason, by, at, fileIds }) => (
    <Card key={id} testID="withdrawn part" className="gap-2 p-4">
      <Words kind="strong">{name}</Words>
      <Words kind="small" ink="quiet">
        {dotted(reason, byline(by, at))}
      </Words>
      <StoredFiles label={name} ids={fileIds} kinds={['photo']} />
      {mayMovePart(by) && (
        <Button
          kind="plain"
          label="Put back"
          spoken={`Put back ${name}`}
          onPress={() => putBackPart.run(id)}
        />
      )}
    </Card>
  ));
}

/** Those cards, folded away. */
export const WithdrawnParts = (props: OfRecord) => (
  <FoldedWithdrawn count={props.record.withdrawnParts?.length ?? 0}>
    <WithdrawnPartCards {...props} />
  </FoldedWithdrawn>
);
