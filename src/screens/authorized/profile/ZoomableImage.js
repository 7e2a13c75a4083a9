import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import { palette, radius, spacing } from '../../../styles/theme';

const MAX_SCALE = 4;

/** An image that fits its frame, and scrolls in both directions once it is enlarged. */
const ZoomableImage = ({ uri, label, onError }) => {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      onError,
    );
  }, [uri, onError]);

  const width = scale * Math.min(frame.width, frame.height * aspectRatio);

  return (
    <View
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ScrollView horizontal contentContainerStyle={styles.centeredContent}>
          {aspectRatio !== null && (
            <Image
              alt={label}
              source={{ uri }}
              resizeMethod="scale"
              style={{ width, height: width / aspectRatio }}
            />
          )}
        </ScrollView>
      </ScrollView>
      <Row gap="none" style={styles.controls}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('profile.fileViewer.zoomOut')}
          disabled={scale === 1}
          onPress={() => setScale(scale - 1)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('profile.fileViewer.zoomIn')}
          disabled={scale === MAX_SCALE}
          onPress={() => setScale(scale + 1)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.surfaceInverse },
  content: { flexGrow: 1 },
  centeredContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  controls: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
});

export default ZoomableImage;
