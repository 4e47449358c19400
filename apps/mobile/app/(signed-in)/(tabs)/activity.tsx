import { ActivityList } from '../../../components/activity/ActivityList';
import { useSites } from '../../../lib/sites/use-sites';

export default function Activity() {
  return <ActivityList sites={useSites().sites ?? []} />;
}
