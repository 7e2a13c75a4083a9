import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../styles/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

const SHAPES = {
  productList: {
    cardCount: 6,
    pictureSize: 76,
    lineWidths: ['85%', '55%', '35%'],
  },
  list: { cardCount: 7, pictureSize: 40, lineWidths: ['60%', '35%'] },
  // A sheet's rows have no card around them.
  sheetList: {
    cardCount: 7,
    pictureSize: 44,
    lineWidths: ['60%', '35%'],
    padding: 'none',
  },
  detail: {
    cardCount: 3,
    pictureSize: 0,
    lineWidths: ['45%', '90%', '75%', '90%', '55%'],
  },
};

/** Grey blocks in the content's shape. `shape` is a key of SHAPES. */
const LoadingPlaceholder = ({ shape = 'list' }) => {
  const { t } = useTranslation();
  const { cardCount, pictureSize, lineWidths, padding } = SHAPES[shape];
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} padding={padding}>
          <Row gap="md">
            {pictureSize > 0 && (
              <View
                style={[
                  styles.picture,
                  { width: pictureSize, height: pictureSize },
                ]}
              />
            )}
            <Column gap="md" fill>
              {lineWidths.map((width, lineIndex) => (
                <View key={lineIndex} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  picture: { borderRadius: radius.card, backgroundColor: palette.divider },
  line: {
    height: 14,
    borderRadius: radius.chip,
    backgroundColor: palette.divider,
  },
});

export default LoadingPlaceholder;
