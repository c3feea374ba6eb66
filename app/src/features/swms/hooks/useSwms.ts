import {
  acknowledgementFields,
  distinctAcknowledgements,
  looseName,
  refuse,
  seriesOf,
  swmsType,
  swmsVersions,
  type Swms,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import { useMay, useMemberNames, useSiteZone } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  acknowledgeSwms,
  addSwms,
  chooseSwms,
  readCurrentSwms,
} from '../application/swms';

export function useSwmsList() {
  const { projectId } = useParams<'SwmsList'>();
  return {
    projectId,
    read: useRead(readCurrentSwms, projectId),
    staff: useMay('edit', swmsType),
  };
}

export function useSwms(swms: Seen<Swms>) {
  const device = useDevice();
  const go = useGo();
  const nameOf = useMemberNames();
  const [naming, setNaming] = useState(false);
  const { projectId, activity } = swms;
  const { memberId, email } = device.account;
  const seriesId = seriesOf(swms);
  const versions =
    useRead(swmsVersions, { projectId, activity, seriesId }).data ?? [];
  const others = versions.filter(({ id }) => id !== swms.id);
  const rivals = others.filter(({ status }) => status === 'clashing');
  return {
    staff: useMay('edit', swmsType),
    timeZone: useSiteZone(projectId),
    nameOf,
    current: versions[0],
    earlier: versions
      .slice(versions.findIndex(one => one.id === swms.id) + 1)
      .filter(({ status }) => status === 'superseded'),
    rivals: swms.status === 'clashing' ? rivals : [],
    choose: useAction(() => chooseSwms(device, swms, rivals)),
    acknowledgements: distinctAcknowledgements(swms.acknowledgements),
    acknowledged: swms.acknowledgements.some(one => one.memberId === memberId),
    acknowledge: useAction(() =>
      acknowledgeSwms(device, swms, {
        memberId,
        name: nameOf(memberId) || email,
      }),
    ),
    naming,
    setNaming,
    open: ({ id }: Swms) => go.to('Swms', { swmsId: id }),
    addVersion: () => go.instead('NewSwms', { projectId, activity, seriesId }),
  };
}

export function useWorkerAcknowledgement(
  swms: Seen<Swms>,
  onSaved: () => void,
) {
  const device = useDevice();
  return useFieldsForm({
    fields: acknowledgementFields,
    initial: { name: '' },
    async onSubmit({ name }) {
      if (
        swms.acknowledgements.some(
          one => looseName(one.name) === looseName(name),
        )
      ) {
        throw refuse.invalid(
          `${name} has already acknowledged this version. For someone else of that name, add their company.`,
        );
      }
      await acknowledgeSwms(device, swms, { name, memberId: null });
      onSaved();
    },
  });
}

export function useNewSwms() {
  const { projectId, activity = '', seriesId } = useParams<'NewSwms'>();
  const device = useDevice();
  const go = useGo();
  const form = useDraftForm(`SWMS ${projectId} ${activity}`, {
    fields: swmsType.fields,
    initial: { activity, version: 1, fileId: null as string | null },
    async onSubmit({ fileId, ...values }) {
      const swms = {
        projectId,
        seriesId,
        fileId: fileId ?? undefined,
        ...values,
      };
      go.instead('Swms', { swmsId: await addSwms(device, swms) });
    },
  });
  const replaced = useRead(readCurrentSwms, projectId).data?.find(one =>
    seriesId
      ? seriesOf(one) === seriesId
      : looseName(one.activity) === looseName(form.values.activity),
  );
  return { projectId, form, replaced, back: go.back };
}
