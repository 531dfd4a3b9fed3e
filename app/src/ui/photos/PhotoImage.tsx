import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '../../domain/queue';
import { Icon } from '../components/Icon';
import { useServiceContext } from '../state/appState';
import { useTheme } from '../theme/useTheme';

type PhotoImageProps = { photo: Photo; style: StyleProp<ViewStyle> };

/** The queued copy, cropped to the size in `style`. Decorative: its container has the label. */
export function PhotoImage({ photo: { fileName }, style }: PhotoImageProps) {
  const { tints } = useTheme();
  const { photoFiles } = useServiceContext();
  const source = useMemo(() => ({ uri: photoFiles.getUri(fileName) }), [photoFiles, fileName]);
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tints.photo }, style]}>
      {failedFileName === fileName ? (
        <Icon glyph={ImageOff} color="photo" />
      ) : (
        <Image
          source={source}
          // Android otherwise decodes every thumbnail at the copy's full size.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
