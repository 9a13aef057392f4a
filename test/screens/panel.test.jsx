import { render, screen } from '@testing-library/react-native';

import Panel from '../../components/common/Panel';

test('a Panel whose rows are all omitted renders nothing', () => {
  render(<Panel>{[false, null]}</Panel>);

  expect(screen.toJSON()).toBeNull();
});
