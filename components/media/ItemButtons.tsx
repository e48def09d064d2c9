import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps } from 'react';
import { IconButton, Sheet, SubmitButton, TextField, useFeedback, useForm } from '..';
import { captionFields } from '../../data/media/calls';
import { maxCaptionLength } from '../../data/media/limits';
import type { MediaItem } from '../../data/media/records';

/** Each defined handler gets a button in the viewer. */
export interface ItemActions {
  /** Resolves to false if the user cancels. */
  onDownload?: (item: MediaItem) => Promise<boolean>;
  onShare?: (item: MediaItem) => Promise<void>;
  onReport?: (item: MediaItem) => void;
  onSaveCaption?: (item: MediaItem, caption: string) => Promise<void>;
  onRemove?: (item: MediaItem) => Promise<void>;
}

interface ItemButtonsProps extends ItemActions {
  item: MediaItem;
  onCloseViewer: () => void;
}

export function ItemButtons(props: ItemButtonsProps) {
  const { item, onDownload, onShare, onReport, onSaveCaption, onRemove, onCloseViewer } = props;
  const { confirm, toast } = useFeedback();
  const [isEditingCaption, setIsEditingCaption] = useState(false);

  function reportItem() {
    // The viewer is a modal, which would cover the report screen.
    onCloseViewer();
    onReport?.(item);
  }

  async function removeItem() {
    const isConfirmed = await confirm({
      title: `Remove this ${item.type}?`,
      message: item.bookingId
        ? 'The family will no longer be able to see or download it.'
        : 'Families will no longer see it in your portfolio.',
      confirmLabel: `Remove ${item.type}`,
      danger: true,
    });
    if (isConfirmed) await onRemove?.(item);
  }

  async function downloadItem() {
    if (await onDownload?.(item)) toast('Downloaded');
  }

  return (
    <>
      {onReport && <ViewerButton icon={Flag} label="Report" onPress={reportItem} />}
      {onRemove && <ViewerButton icon={Trash} label="Remove" onPress={removeItem} />}
      {onSaveCaption && (
        <ViewerButton
          icon={Pencil}
          label={item.caption ? 'Edit caption' : 'Add a caption'}
          onPress={() => setIsEditingCaption(true)}
        />
      )}
      {onShare && <ViewerButton icon={Share} label="Share" onPress={() => onShare(item)} />}
      {onDownload && <ViewerButton icon={Download} label="Download" onPress={downloadItem} />}
      {onSaveCaption && isEditingCaption && (
        <CaptionSheet
          caption={item.caption}
          onSave={(caption) => onSaveCaption(item, caption)}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </>
  );
}

function ViewerButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton look="onHero" {...props} />;
}

interface CaptionSheetProps {
  caption: string;
  onSave: (caption: string) => Promise<void>;
  onClose: () => void;
}

function CaptionSheet({ caption, onSave, onClose }: CaptionSheetProps) {
  const form = useForm(captionFields, { caption }, async (values) => {
    await onSave(values.caption);
    onClose();
  });
  return (
    <Sheet title="Say what’s happening" onClose={onClose}>
      <TextField
        form={form}
        name="caption"
        label="Caption"
        hint={`Up to ${maxCaptionLength} characters.`}
        multiline
      />
      <SubmitButton form={form} label="Save caption" />
    </Sheet>
  );
}
