import { useEffect, useMemo, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useHosts } from './hostDirectory';
import { listHostOptions } from './hostOptions';
import ChipScroller from '../common/ChipScroller';
import ChoiceChips from '../common/ChoiceChips';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Sets `hostName`, `hostId` and `destination` of the enclosing form. Typing a host clears `hostId`.
 *
 * @param {string[]} props.frequentNames
 */
export default function HostChips({ frequentNames }) {
  const { getValues, setValue, subscribe } = useFormContext();
  const hostName = useWatch({ name: 'hostName' });
  const hostId = useWatch({ name: 'hostId' });
  const hosts = useHosts();
  const filledDestinationRef = useRef(null);
  const options = useMemo(
    () => (hostId ? [] : listHostOptions(hosts, frequentNames, hostName)),
    [hosts, frequentNames, hostName, hostId]
  );

  useEffect(() => {
    function handleValuesChange({ type, name }) {
      // setValue emits no `type`.
      if (type === 'change' && name === 'hostName' && getValues('hostId')) setValue('hostId', null);
    }
    return subscribe({ formState: { values: true }, callback: handleValuesChange });
  }, [getValues, setValue, subscribe]);

  function selectOption(option) {
    setValue('hostName', option.hostName, CHANGE_OPTIONS);
    setValue('hostId', option.hostId, { shouldDirty: true });
    if (option.destination) setValue('destination', option.destination, CHANGE_OPTIONS);
    else if (getValues('destination') === filledDestinationRef.current) setValue('destination', '');
    filledDestinationRef.current = option.destination;
  }

  if (options.length === 0) return null;
  return (
    <ChipScroller>
      <ChoiceChips
        label="Suggested hosts"
        options={Object.fromEntries(options.map((option, index) => [index, option.text]))}
        onChange={(index) => selectOption(options[index])}
      />
    </ChipScroller>
  );
}
