import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CaregiverCard from '../../components/Caregiving/CaregiverCard';
import RefreshButton from '../../components/Caregiving/RefreshButton';
import ServerQueryView from '../../components/Caregiving/ServerQueryView';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import SyncNotice from '../../components/Sync/SyncNotice';
import { formatDate } from '../../helpers/format.helper';
import { useCaregivers } from '../../hooks/caregiving/useCaregivers';
import { useRecord } from '../../hooks/useRecords';

export default function CaregiverHubScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useCaregivers();
  const carePlan = useRecord('carePlan').data?.data;
  return (
    <Screen
      title="Caregivers"
      headerAction={<RefreshButton query={query} />}
      footer={
        <Button
          label="Invite a caregiver"
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InviteCaregiver')}
        />
      }
    >
      <SyncNotice />
      <Card variant="rows">
        <ListRow
          icon="clipboard-text-outline"
          title="Your care plan"
          subtitle={
            carePlan?.text
              ? `Updated ${formatDate(carePlan.updatedAt)}`
              : 'Tell them what helps on a bad day'
          }
          onPress={() => navigation.navigate('CarePlan')}
        />
        <ListRow
          icon="hand-heart-outline"
          title="People you care for"
          subtitle="If someone has invited you"
          onPress={() => navigation.navigate('Patients')}
        />
      </Card>
      <SectionHeading title="Your caregivers" />
      <ServerQueryView query={query}>
        {({ caregivers }) =>
          caregivers.length === 0 ? (
            <EmptyState
              icon="account-heart-outline"
              title="Nobody has access"
              hint="Invite a relative or friend to read your care plan and know what to do in an emergency."
            />
          ) : (
            caregivers.map(caregiver => (
              <CaregiverCard key={caregiver.email} caregiver={caregiver} onSaved={query.setData} />
            ))
          )
        }
      </ServerQueryView>
    </Screen>
  );
}
