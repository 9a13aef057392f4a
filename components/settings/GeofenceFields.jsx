import { MAX_ACCURACY_M } from '@gatebook/domain/geofence';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';

import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import ActionButton from '../common/ActionButton';
import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';

const COORDINATE_DIGIT_COUNT = 6;
// iOS has no minus sign on its numeric keyboards.
const COORDINATE_INPUT = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
};

const DENIED_NOTICE = { text: 'Allow location for Gatebook, or type the coordinates.' };
const NO_POSITION_NOTICE = { text: 'No location found. Try again outdoors.' };
const LOW_ACCURACY_NOTICE = {
  text: 'Your location is too approximate. Turn on precise location, or try again outdoors.',
};

/** The geofence inputs of the enclosing form, whose schema includes `geofenceFormShape`. */
export default function GeofenceFields() {
  const { location, permissions } = useServices();
  const { setValue } = useFormContext();
  const [notice, setNotice] = useState(null);
  const [openSettings] = useCommand(permissions.openSettings);

  function setCoordinate(name, degrees) {
    setValue(name, degrees.toFixed(COORDINATE_DIGIT_COUNT), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const [fillCurrentLocation, isLocating] = useCommand(async () => {
    setNotice(null);
    if (!(await permissions.requestPermission('location'))) return setNotice(DENIED_NOTICE);
    const position = await location.readPosition();
    if (!position) return setNotice(NO_POSITION_NOTICE);
    if (position.accuracyM > MAX_ACCURACY_M) return setNotice(LOW_ACCURACY_NOTICE);

    setCoordinate('geofenceLat', position.lat);
    setCoordinate('geofenceLng', position.lng);
    setNotice({
      tone: 'green',
      text: `Location found, accurate to ${Math.ceil(position.accuracyM)} m`,
    });
  });

  return (
    <>
      <ActionButton
        label="Use my current location"
        icon="locate-outline"
        variant="secondary"
        isBusy={isLocating}
        onPress={fillCurrentLocation}
      />
      {notice && <Notice {...notice} />}
      {notice === DENIED_NOTICE && (
        <ActionButton label="Open settings" variant="secondary" onPress={openSettings} />
      )}
      <FieldRow>
        <FormTextField
          name="geofenceLat"
          label="Latitude"
          isRequired
          nextField="geofenceLng"
          {...COORDINATE_INPUT}
        />
        <FormTextField
          name="geofenceLng"
          label="Longitude"
          isRequired
          nextField="geofenceRadiusM"
          {...COORDINATE_INPUT}
        />
      </FieldRow>
      <FormTextField
        name="geofenceRadiusM"
        label="Radius in metres"
        isRequired
        inputMode="numeric"
      />
    </>
  );
}
