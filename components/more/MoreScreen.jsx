import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { useSession } from '../../stores/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';

const SECTION_TITLES = ['Records', 'Supervisor', 'Settings', 'Administration', 'This device'];

/** @param {object[]} props.screens The screen definitions; those with a `menu` are listed. */
export default function MoreScreen({ screens }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const sections = SECTION_TITLES.map((title) => ({
    title,
    entries: screens.filter(
      ({ menu, role = 'guard' }) => menu?.section === title && hasRole(user, role)
    ),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <Screen isTabRoot>
      <ScrollContent>
        {sections.map(({ title, entries }) => (
          <Fragment key={title}>
            <SectionTitle title={title} />
            <Panel>
              {entries.map(({ name, menu }) => (
                <MenuRow key={name} {...menu} onPress={() => navigation.navigate(name)} />
              ))}
            </Panel>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
