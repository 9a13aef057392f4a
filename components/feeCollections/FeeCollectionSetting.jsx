import { buildEdit } from '@gatebook/domain/edits';
import { useNavigation } from '@react-navigation/native';

import { updateSite } from '../../api/sites';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import CheckboxRow from '../common/CheckboxRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

/** The site's `guardsCollectFees`, and the link to its totals, which outlast the setting. */
export default function FeeCollectionSetting() {
  const navigation = useNavigation();
  const { id, guardsCollectFees = false } = useSession().site;
  const sendSiteRequest = useSiteWrite();

  const [saveSetting] = useCommand((isChecked) => {
    const edit = buildEdit({ guardsCollectFees }, { guardsCollectFees: isChecked });
    return sendSiteRequest((client) => updateSite(client, id, edit));
  });

  return (
    <Panel>
      <CheckboxRow
        label="Guards collect fees"
        hint="Check-out asks for cash, card or a reason to waive"
        isChecked={guardsCollectFees}
        onChange={saveSetting}
      />
      <MenuRow
        title="Takings"
        hint="Totals by guard and method"
        icon="cash-outline"
        tone="green"
        onPress={() => navigation.navigate('CollectedFeeTotals')}
      />
    </Panel>
  );
}
