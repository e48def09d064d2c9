import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Badge, Button, Card, IconButton, Row, Stack, Text } from '..';
import type { Upload, Uploader } from '../../data/media/upload';
import { counted } from '../../domain/words';
import { radius, useTheme } from '../../theme';

const maxFailedRows = 5;

/** An album's active, failed and waiting uploads. */
export function UploadList({ uploads, retryUpload, discardUpload }: Uploader) {
  if (uploads.length === 0) return null;
  const activeUploads = uploads.filter(({ status }) => status === 'uploading');
  const waitingUploads = uploads.filter(({ status }) => status === 'waiting');
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  const retryableUploads = failedUploads.filter(({ failure }) => failure?.retryable);
  return (
    <Card fill="tint">
      {activeUploads.map((upload) => (
        <ProgressRow key={upload.id} upload={upload} />
      ))}
      {waitingUploads.length > 0 && (
        <Row>
          <Text variant="detail" color="secondary" style={{ flex: 1 }}>
            {counted(waitingUploads.length, 'more file')} waiting
          </Text>
          <Button
            small
            look="link"
            label="Cancel the rest"
            onPress={() => waitingUploads.forEach(({ id }) => discardUpload(id))}
          />
        </Row>
      )}
      {failedUploads.slice(0, maxFailedRows).map((upload) => (
        <FailedRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload.id)}
          onDismiss={() => discardUpload(upload.id)}
        />
      ))}
      {failedUploads.length > maxFailedRows && (
        <Text variant="detail" color="secondary">
          {counted(failedUploads.length - maxFailedRows, 'more file')} failed
        </Text>
      )}
      {failedUploads.length > 1 && retryableUploads.length > 0 && (
        <Button
          small
          look="outline"
          label="Retry all"
          onPress={() => retryableUploads.forEach(({ id }) => retryUpload(id))}
        />
      )}
      {failedUploads.length > 1 && (
        <Button
          small
          look="link"
          label="Dismiss all"
          onPress={() => failedUploads.forEach(({ id }) => discardUpload(id))}
        />
      )}
    </Card>
  );
}

function ProgressRow({ upload: { file, progress } }: { upload: Upload }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const barStyle = { height: 6, borderRadius: radius.pill };
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="label" numberOfLines={1} style={{ flex: 1 }}>
          {file.name}
        </Text>
        <Text variant="caption" color="secondary">
          {percent < 100 ? `${percent}%` : 'Finishing'}
        </Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={`Uploading ${file.name}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ ...barStyle, backgroundColor: colors.line }}
      >
        <View style={{ ...barStyle, width: `${percent}%`, backgroundColor: colors.link }} />
      </View>
    </Stack>
  );
}

interface FailedRowProps {
  upload: Upload;
  onRetry: () => void;
  onDismiss: () => void;
}

function FailedRow({ upload: { file, failure }, onRetry, onDismiss }: FailedRowProps) {
  return (
    <Row gap="xs">
      <Stack grow gap="xs" role="alert">
        <Row>
          <Badge label="Failed" tone="problem" />
          <Text variant="label" numberOfLines={1}>
            {file.name}
          </Text>
        </Row>
        <Text variant="detail" color="secondary">
          {failure?.message}
        </Text>
      </Stack>
      {failure?.retryable && (
        <IconButton icon={RotateCw} look="primary" label={`Retry ${file.name}`} onPress={onRetry} />
      )}
      <IconButton icon={X} label={`Dismiss ${file.name}`} onPress={onDismiss} />
    </Row>
  );
}
