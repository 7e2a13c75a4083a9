import { StyleSheet } from 'react-native';
import AttachmentThumbnail from '../../../../components/view/AttachmentThumbnail';
import Column from '../../../../components/view/Column';
import Row from '../../../../components/view/Row';
import Typography from '../../../../components/view/Typography';
import { palette, radius, spacing } from '../../../../styles/theme';
import MemberLink from '../queue/MemberLink';

/** What one party says about a dispute. `placeholder` stands for an empty `statement`. */
const PartyStatement = ({
  pharmacy,
  relation,
  statement,
  placeholder,
  photos = [],
}) => (
  <Column gap="xs">
    <MemberLink pharmacy={pharmacy} relation={relation} />
    <Column gap="sm" style={styles.statement}>
      <Typography color={statement ? 'foreground' : 'foregroundMuted'}>
        {statement || placeholder}
      </Typography>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(photo => (
            <AttachmentThumbnail key={photo.id} upload={photo} size={64} />
          ))}
        </Row>
      )}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  statement: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.canvas,
  },
});

export default PartyStatement;
