import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Monogram from '../../../components/view/Monogram';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import { MEMBER_STATUS_TONES } from '../../../utils/members';

const STATUS_TONES = { ...MEMBER_STATUS_TONES, new: 'neutral', staff: 'info' };

const getDisplayStatus = ({ role, status, pharmacy }) => {
  if (role === 'staff') {
    return 'staff';
  }
  return pharmacy ? status : 'new';
};

const IdentityCard = ({ member }) => {
  const { t } = useTranslation();
  const { pharmacy, email } = member;
  const status = getDisplayStatus(member);

  return (
    <Card>
      <Row gap="lg">
        {pharmacy ? (
          <Monogram name={pharmacy.name} size={64} />
        ) : (
          <IconTile name="account" size={64} />
        )}
        <Column fill gap="xs">
          {pharmacy && <Typography variant="title">{pharmacy.name}</Typography>}
          <Typography
            variant={pharmacy ? 'body' : 'heading'}
            color={pharmacy ? 'foregroundMuted' : 'foreground'}
          >
            {email}
          </Typography>
          <Row>
            <StatusChip
              tone={STATUS_TONES[status]}
              label={t(`profile.status.${status}`)}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default IdentityCard;
