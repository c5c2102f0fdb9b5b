import {formatPortalAddress} from '../../utils/formatPortalAddress';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Divider from '../Divider';
import Row from '../Row';
import DirectoryRow from './DirectoryRow';
import RefreshResult from './RefreshResult';

// The paired user, the portal's address and its directory.
const PortalDetails = ({pairing: {userId, userName, portalUrl}}) => (
  <>
    <Row leading={<Avatar id={userId} name={userName} />}>
      <AppText variant="cardTitle">{userName}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatPortalAddress(portalUrl)}
      </AppText>
    </Row>
    <Divider />
    <DirectoryRow />
    <RefreshResult />
  </>
);

export default PortalDetails;
