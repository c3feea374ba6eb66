import { itemKey, ncrType, type Disposition } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRead } from '../../../hooks/useRead';
import { useGo, useParams } from '../../../navigation/useGo';
import { raiseNcr, readNcrSources, type NcrSources } from '../application/ncrs';

export type { NcrSources };

export const useNcrSources = () =>
  useRead(readNcrSources, useParams<'NewNcr'>().itpId);

const WHOLE_LOT = 'lot';

/** A new NCR, on the failed item that the link names or on the whole lot. */
export function useNewNcr({ itp, failed }: NcrSources) {
  const { stageId = '', itemId = '' } = useParams<'NewNcr'>();
  const device = useDevice();
  const go = useGo();
  const sourceOf = (key: string) => failed.find(one => itemKey(one) === key);
  const startFor = (key: string) => ({
    on: sourceOf(key) ? key : WHOLE_LOT,
    description: sourceOf(key)?.description ?? '',
    photoIds: sourceOf(key)?.photoIds ?? [],
  });
  const asked = itemKey({ stageId, itemId });
  const form = useDraftForm(`ncr ${itp.id} ${asked}`, {
    fields: ncrType.fields,
    initial: {
      ...startFor(asked),
      cause: '',
      disposition: null as Disposition | null,
      proposal: '',
    },
    async onSubmit({ on, ...values }) {
      const source = sourceOf(on);
      const ncrId = await raiseNcr(device, {
        ...values,
        itpId: itp.id,
        stageId: source?.stageId,
        itemId: source?.itemId,
        failsKnown: source?.failsKnown,
      });
      go.instead('Ncr', { ncrId });
    },
  });
  const { values } = form;
  return {
    form,
    on: failed.length > 0 && {
      value: values.on,
      choices: [
        [WHOLE_LOT, 'The whole lot'] as const,
        ...failed.map(one => [itemKey(one), one.label] as const),
      ],
      onChange(key: string) {
        const untouched =
          values.description === startFor(values.on).description;
        form.setAll({ ...values, ...(untouched && startFor(key)), on: key });
      },
    },
    back: go.back,
  };
}
