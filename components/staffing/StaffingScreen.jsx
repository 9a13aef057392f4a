import { UNDERSTAFFED_GRACE_MIN } from '@gatebook/domain/staffing';
import { getMaxShiftMinutes } from '@gatebook/domain/timeEntries';
import { formatWeeklyWindow } from '@gatebook/domain/weeklyWindows';
import { useMemo } from 'react';

import { createStaffingRulesQuery } from '../../caching/staffingRuleQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';

export default function StaffingScreen({ navigation }) {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createStaffingRulesQuery(site), [site]));

  return (
    <Screen title="Staffing">
      <RecordList
        result={result}
        header={
          <>
            <Panel>
              <MenuRow
                title="Longest shift"
                hint={formatDuration(getMaxShiftMinutes(site))}
                icon="hourglass-outline"
                tone="amber"
                onPress={() => navigation.navigate('MaxShift')}
              />
            </Panel>
            <SectionTitle title="Guards needed" />
          </>
        }
        emptyState={{
          title: 'No staffing rules',
          hint: `Add a rule to be told when too few guards are on shift for ${UNDERSTAFFED_GRACE_MIN} minutes.`,
        }}
        renderRecord={(rule) => (
          <RecordCard
            title={formatCount(rule.guardCount, 'guard')}
            subtitle={formatWeeklyWindow(rule)}
            onPress={() => navigation.navigate('StaffingRule', { rule })}
          />
        )}
      />
      <CreateFooter label="New staffing rule" onPress={() => navigation.navigate('StaffingRule')} />
    </Screen>
  );
}
