import type { MorningMailReply } from '@site-records/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { keyFor } from '../../../hooks/queryKeys';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';

const PATH = '/morning-mail';

/** Undefined where the server sends no mail, or has not been reached. */
export function useMorningMail() {
  const { api } = useDevice();
  const client = useQueryClient();
  const queryKey = keyFor.server(PATH);
  const { data } = useQuery({
    queryKey,
    queryFn: () => api.get<MorningMailReply>(PATH, 'wanted'),
    staleTime: 0,
  });
  const choose = useAction(async (wanted: boolean) => {
    const reply = await api.post<MorningMailReply>(PATH, { wanted }, 'wanted');
    client.setQueryData(queryKey, reply);
  });
  return data?.offered
    ? { value: data.wanted, onChange: choose.run }
    : undefined;
}
