import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Banner, Button, List, Screen, Text, type EmptyStateProps } from '../../components';
import { Gallery } from '../../components/media/Gallery';
import type { ItemActions } from '../../components/media/ItemButtons';
import { buildGridRows, MediaRow } from '../../components/media/MediaRow';
import { UploadList } from '../../components/media/UploadList';
import type { Paged } from '../../data/loadable';
import type { FileSizeLimit } from '../../data/media/limits';
import type { MediaItem } from '../../data/media/records';
import type { Uploader } from '../../data/media/upload';

export interface AlbumProps {
  items: Paged<MediaItem>;
  actions: ItemActions;
  isOwner: boolean;
  /** Undefined if the app has no MediaStore. */
  uploader?: Uploader;
}

interface AlbumScreenProps extends AlbumProps {
  title: string;
  subtitle?: string;
  intro?: ReactNode;
  fileLimit: FileSizeLimit;
  empty: Omit<EmptyStateProps, 'icon'>;
  /** Ignored if `isOwner`, whose footer is the upload button. */
  footer?: ReactNode;
}

/** The grid screen shared by portfolios and deliveries. */
export function AlbumScreen(props: AlbumScreenProps) {
  const { items, actions, isOwner, uploader, intro, fileLimit, empty, footer, ...header } = props;
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <Screen
      fixed
      {...header}
      footer={isOwner ? <UploadFooter uploader={uploader} fileLimit={fileLimit} /> : footer}
    >
      <List
        state={{ ...items, data: items.data && buildGridRows(items.data) }}
        empty={{ ...empty, icon: Images }}
        header={
          <>
            {intro}
            {isOwner && uploader && <UploadList {...uploader} />}
          </>
        }
        renderItem={(row) => <MediaRow row={row} onOpen={setOpenId} />}
      />
      <Gallery
        items={items.data ?? []}
        loadMore={items.loadMore}
        actions={actions}
        openId={openId}
        onOpen={setOpenId}
      />
    </Screen>
  );
}

function UploadFooter({ uploader, fileLimit }: Pick<AlbumScreenProps, 'uploader' | 'fileLimit'>) {
  if (!uploader) return <Banner message="Uploading photos and videos is not available yet." />;
  return (
    <>
      <Button icon={ImagePlus} label="Add photos or videos" onPress={uploader.addFiles} />
      <Text variant="caption" color="secondary" centered>
        Pick several at once, up to {fileLimit.label} each.
      </Text>
    </>
  );
}
