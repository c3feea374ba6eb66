import { View } from 'react-native';
import { Card, RowCard } from '../../../components/Card';
import { IconTile, type Glyph } from '../../../components/Icon';
import { Words } from '../../../components/Words';
import { useRead } from '../../../hooks/useRead';
import type { SectionLink } from '../../../navigation/feature';

const nothing = async () => '';

const useSummary = (link: SectionLink | undefined, projectId: string) =>
  useRead(link?.summary ?? nothing, projectId).data ?? '';

interface TileProps {
  title: string;
  icon: Glyph;
  links: readonly SectionLink[];
  projectId: string;
  open(): void;
}

/** A tile has room for what its first two links have to say. */
export function SectionTile({
  title,
  icon,
  links,
  projectId,
  open,
}: TileProps) {
  const summary = [
    useSummary(links[0], projectId),
    useSummary(links[1], projectId),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <View className="w-1/2 p-1.5">
      <Card onPress={open} className="grow gap-2 p-4">
        <IconTile of={icon} />
        <View>
          <Words kind="strong">{title}</Words>
          <Words kind="caption" ink="quiet">
            {summary || ' '}
          </Words>
        </View>
      </Card>
    </View>
  );
}

export function SectionRow({
  link,
  projectId,
  open,
}: {
  link: SectionLink;
  projectId: string;
  open(): void;
}) {
  const { data: summary } = useRead(link.summary, projectId);
  return link.optional && !summary ? null : (
    <RowCard
      icon={link.icon}
      title={link.title}
      detail={summary ?? ''}
      onPress={open}
    />
  );
}
