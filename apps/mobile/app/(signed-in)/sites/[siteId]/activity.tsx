import { ActivityList } from '../../../../components/activity/ActivityList';
import { siteScreen } from '../../../../components/sites/site-screen';

export default siteScreen(({ site }) => <ActivityList sites={[site]} />);
