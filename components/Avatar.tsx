import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  ringed?: boolean;
}

export function Avatar({ name, photoUrl, size = 44, ringed }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: ringed ? 3 : 0,
        borderColor: colors.accent,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.tintStrong,
      }}
    >
      <Text
        variant={size > 50 ? 'figure' : size > 34 ? 'strong' : 'caption'}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl ? (
        <Image source={photoUrl} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial?.toUpperCase())
    .join('');
