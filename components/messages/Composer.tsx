import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { Field, IconButton, Row, Stack } from '..';
import type { LocalFile } from '../../data/localFile';
import type { MessageDraft } from '../../data/messages/outbox';
import { maxMessageLength } from '../../data/messages/records';
import { counted } from '../../domain/words';
import { radius, space, touchTarget, typeScale, useTheme } from '../../theme';

const maxInputHeight = 120;
const thumbnailSize = 64;

// A native multiline input grows with its content; a textarea needs this CSS property.
const autoGrowStyle = Platform.select<object>({ web: { fieldSizing: 'content' } });

interface ComposerProps {
  /** The input's accessible name and placeholder. */
  label: string;
  draft: MessageDraft;
  onChange: (draft: MessageDraft) => void;
  /** Undefined when the app has no MediaStore. Resolves to null if the user cancels. */
  onPickPhoto?: () => Promise<LocalFile | null>;
  onSend: () => void;
}

export function Composer({ label, draft, onChange, onPickPhoto, onSend }: ComposerProps) {
  const { colors } = useTheme();
  // Typing or sending during the photo's encoding would be undone by `attachPhoto`.
  const [isAttaching, setIsAttaching] = useState(false);
  const bodyLength = draft.body.trim().length;
  const excessLength = bodyLength - maxMessageLength;
  const error =
    excessLength > 0 ? `This is ${counted(excessLength, 'character')} too long.` : undefined;
  const isEmpty = bodyLength === 0 && !draft.photo;

  async function attachPhoto() {
    setIsAttaching(true);
    const photo = await onPickPhoto?.().finally(() => setIsAttaching(false));
    if (photo) onChange({ ...draft, photo });
  }

  return (
    <Stack gap="sm">
      {draft.photo && (
        <Row>
          <Image
            source={draft.photo.uri}
            accessibilityLabel="Attached photo"
            style={{ width: thumbnailSize, height: thumbnailSize, borderRadius: radius.small }}
          />
          <IconButton
            icon={X}
            label="Remove photo"
            onPress={() => onChange({ ...draft, photo: null })}
          />
        </Row>
      )}
      <Field error={error}>
        <Row style={{ alignItems: 'flex-end' }}>
          {onPickPhoto && <IconButton icon={ImagePlus} label="Add a photo" onPress={attachPhoto} />}
          <TextInput
            multiline
            readOnly={isAttaching}
            maxFontSizeMultiplier={2}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.secondary}
            value={draft.body}
            onChangeText={(body) => onChange({ ...draft, body })}
            style={[
              {
                flex: 1,
                minWidth: 0,
                minHeight: touchTarget,
                maxHeight: maxInputHeight,
                paddingHorizontal: space.lg,
                paddingTop: space.md,
                paddingBottom: space.md,
                borderRadius: radius.sheet,
                borderWidth: 1,
                borderColor: error ? colors.error : colors.lineStrong,
                fontSize: typeScale.body.fontSize,
                color: colors.text,
              },
              autoGrowStyle,
            ]}
          />
          <IconButton
            icon={SendHorizontal}
            label="Send"
            look="primary"
            disabled={isEmpty || isAttaching || Boolean(error)}
            onPress={onSend}
          />
        </Row>
      </Field>
    </Stack>
  );
}
