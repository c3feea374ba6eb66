import { rfiType } from '../rfis';
import type { TodaySource } from './todayLine';

export const rfisUnanswered: TodaySource = {
  kind: 'rfiUnanswered',
  many: 'RFIs',
  async lines(reader, { project }) {
    const filter = { projectId: project.id, statuses: ['open'] };
    return (await reader.list(rfiType, filter)).map(rfi => ({
      key: rfi.id,
      title: `${rfi.number ? rfiType.title(rfi) : 'RFI'}: ${rfi.question}`,
      detail: '',
      waitingOn: 'No response yet',
      since: rfi.createdAt,
      due: rfi.requiredBy,
      table: rfiType.table,
      record: rfi,
    }));
  },
};
