import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Undo from 'lucide-react-native/icons/undo-2';
import { useContext } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card, RowMark } from '../../../components/Card';
import { Icon, type Glyph } from '../../../components/Icon';
import { StoredImage } from '../../../components/media/StoredImage';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import type { DiaryLook } from '../../../navigation/feature';

const MOST_THUMBNAILS = 3;

const Thumbnail = ({ id }: { id: string }) => (
  <View aria-hidden>
    <StoredImage
      id={id}
      label="Photo"
      className="h-11 w-11 rounded-lg bg-muted"
    />
  </View>
);

function Thumbnails({ ids }: { ids: readonly string[] }) {
  const more = ids.length - MOST_THUMBNAILS;
  return (
    <View className="mt-1.5 flex-row items-center gap-1">
      {ids.slice(0, MOST_THUMBNAILS).map(id => (
        <Thumbnail key={id} id={id} />
      ))}
      {more > 0 && <Words kind="tag" ink="quiet">{`+${more}`}</Words>}
    </View>
  );
}

interface CardProps {
  look: DiaryLook;
  title: string;
  detail: string;
  /** Who and when, under the detail. */
  byline?: string;
  /** What a reader must not miss, such as that it was entered late. */
  warning?: string;
  /** Whether it is kept from the client. */
  internal?: boolean;
  photoIds?: readonly string[];
  endIcon?: Glyph;
  onPdf?(): void;
  onWithdraw?(): void;
  testID?: string;
  /** Without it there is no record to read the rest in, so the detail shows whole. */
  onPress?(): void;
}

export function EntryCard(props: CardProps) {
  const {
    look,
    title,
    detail,
    byline,
    warning,
    photoIds = [],
    onPress,
  } = props;
  const mark = useContext(RowMark);
  const action = props.onPdf
    ? { icon: FileText, label: `PDF: ${title}`, onPress: props.onPdf }
    : props.onWithdraw && {
        icon: Undo,
        ink: 'quiet' as const,
        label: `Withdraw: ${title}`,
        onPress: props.onWithdraw,
      };
  const besideText = photoIds.length === 1 && !action;
  const card = (
    <Card
      onPress={onPress}
      testID={props.testID}
      className={`min-h-12 flex-row items-center gap-2 py-2.5 pl-3 ${action ? 'pr-11' : 'pr-3'}`}
    >
      <View className="self-start pt-px">
        <Icon of={look.icon} ink={look.tone} size={18} />
      </View>
      <View className="flex-1">
        <Words kind="label" numberOfLines={2}>
          {title}
        </Words>
        {!!detail && (
          <Words
            kind={onPress ? 'caption' : 'small'}
            ink={onPress ? 'quiet' : 'foreground'}
            numberOfLines={onPress ? 3 : undefined}
          >
            {detail}
          </Words>
        )}
        {!!byline && (
          <Words
            kind="caption"
            ink="quiet"
            numberOfLines={onPress ? 2 : undefined}
          >
            {byline}
          </Words>
        )}
        {!!warning && (
          <Words kind="caption" ink="hold-ink">
            {warning}
          </Words>
        )}
        {!!(mark || props.internal) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {props.internal && <Pill icon={EyeOff} label="Internal" />}
            {mark}
          </View>
        )}
        {!besideText && photoIds.length > 0 && <Thumbnails ids={photoIds} />}
      </View>
      {besideText && photoIds.map(id => <Thumbnail key={id} id={id} />)}
      {props.endIcon && <Icon of={props.endIcon} ink="quiet" size={16} />}
    </Card>
  );
  // Beside the card and not in it, since a screen reader cannot reach a button inside another.
  return (
    <View className="justify-center">
      {card}
      {action && (
        <View className="absolute right-0">
          <IconButton {...action} />
        </View>
      )}
    </View>
  );
}

export const foldIcon = (open: boolean) => (open ? ChevronUp : ChevronDown);
