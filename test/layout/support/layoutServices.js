import { createElement, useEffect } from 'react';

import { padText } from './layoutSite';
import { buildPosition } from '../../../dev/sampleData/timeEntryBuilders';
import { createFakeLocation } from '../../support/fakeLocation';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createScannerServices } from '../../support/scannerServices';

function CameraView({ onReady, style }) {
  useEffect(() => onReady?.(), [onReady]);
  return createElement('CameraView', { style });
}

function PlayerView({ onStatusChange, style }) {
  useEffect(() => onStatusChange('readyToPlay'), [onStatusChange]);
  return createElement('VideoView', { style });
}

async function pickBookingFile() {
  const validRow = `${padText('Jonas Berg')},Priya Nair,Audit,Lobby,${new Date().getFullYear()}-03-04,09:30`;
  const lines = ['Name,Host,Purpose,Destination,Date,Time', validRow, 'No host,,,,,'];
  const uploadPart = new Blob([lines.join('\n')]);
  return { name: 'visitors.csv', size: uploadPart.size, uploadPart, releaseFile: jest.fn() };
}

/** The `extraServices` of a device at the center of `site`, with native views that keep `style`. */
export function createLayoutServices({ site, rejectedAction }) {
  return {
    ...createScannerServices(),
    documentPicker: { pickFile: pickBookingFile },
    location: createFakeLocation(buildPosition(site)),
    qrScanner: { CameraView },
    selfieCamera: { CameraView },
    storage: createMemoryStorage(new Map([['queue/1', JSON.stringify(rejectedAction)]])),
    videoPlayer: { PlayerView },
  };
}
