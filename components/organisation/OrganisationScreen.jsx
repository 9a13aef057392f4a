import { useMemo } from 'react';

import LogoCard from './LogoCard';
import { createOrganisationQuery } from '../../caching/organisationQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function OrganisationScreen({ navigation }) {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createOrganisationQuery(site), [site]));

  return (
    <Screen title="Organisation">
      <RecordLoader result={result} recordName="organisation">
        {(organisation) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <AppText variant="secondary">
              The name and logo head each page of a PDF report, at every site.
            </AppText>
            <Panel>
              <MenuRow
                title="Name"
                hint={organisation.name ?? 'Not set'}
                icon="business-outline"
                onPress={() => navigation.navigate('OrganisationName', { organisation })}
              />
            </Panel>
            <LogoCard logoUrl={organisation.logoUrl} />
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
