import { SECOND_MS } from '@staulotse/core/duration';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { createHazardAudioPlayer } from '@/lib/native/hazardAudioPlayer';
import { DEMO_MOTORWAY_PATH, simulateDrive } from '../../drive/simulatedDrive';
import type { FakeServices } from '../../fakes';
import { DEFAULT_FAKE_FIX, type FakeFix } from '../../fakes/locationService';
import { ChoiceControl } from './ChoiceControl';

// Starts about 1 km before the first demo hazard and ends about as far after the last one.
const SOUTHBOUND_PATH = DEMO_MOTORWAY_PATH.slice(4, -3);

/** Each scenario's fixes repeat in a loop. */
const GPS_SCENARIOS = {
  'fixed position': [DEFAULT_FAKE_FIX],
  'drive A7 south': simulateDrive(SOUTHBOUND_PATH, 100),
  'drive A7 north': simulateDrive([...SOUTHBOUND_PATH].reverse(), 80),
  'weak signal': [{ ...DEFAULT_FAKE_FIX, accuracyM: 120 }],
  'no GPS': [null],
} satisfies Record<string, (FakeFix | null)[]>;
type ScenarioName = keyof typeof GPS_SCENARIOS;

const PLAYBACK_RATES = { '1×': 1, '4×': 4 };
type RateName = keyof typeof PLAYBACK_RATES;

function GpsControls({ services }: { services: FakeServices }): ReactNode {
  const { receiver } = services.locationService;
  const [{ scenarioName, elapsedS }, setProgress] = useState({
    scenarioName: 'fixed position' as ScenarioName,
    elapsedS: 0,
  });
  const [rateName, setRateName] = useState<RateName>('4×');

  useEffect(() => {
    const timer = setInterval(
      () => setProgress((progress) => ({ ...progress, elapsedS: progress.elapsedS + 1 })),
      SECOND_MS / PLAYBACK_RATES[rateName],
    );
    return () => clearInterval(timer);
  }, [rateName]);

  const fixes = GPS_SCENARIOS[scenarioName];
  const fix = fixes[elapsedS % fixes.length];
  useEffect(() => receiver.setState({ fix }), [receiver, fix]);

  return (
    <>
      <ChoiceControl
        title="GPS"
        options={Object.keys(GPS_SCENARIOS) as ScenarioName[]}
        value={scenarioName}
        onChange={(name) => setProgress({ scenarioName: name, elapsedS: 0 })}
      />
      {fixes.length > 1 && (
        <ChoiceControl
          title="Playback rate"
          options={Object.keys(PLAYBACK_RATES) as RateName[]}
          value={rateName}
          onChange={setRateName}
        />
      )}
    </>
  );
}

/** Shows the fake player's latest announcement and plays it through the browser. */
function AnnouncementMonitor({ services }: { services: FakeServices }): ReactNode {
  const [browserPlayer] = useState(createHazardAudioPlayer);
  const announcement = useStore(services.hazardAudioPlayer.playback).announcements.at(-1);
  useEffect(() => {
    if (announcement) void browserPlayer.playAnnouncement(announcement);
  }, [browserPlayer, announcement]);

  if (!announcement) return null;
  return (
    <>
      <SectionHeading title="Last announcement" />
      <Typography>{announcement.text}</Typography>
    </>
  );
}

export function DriveControls({ services }: { services: FakeServices }): ReactNode {
  const { system } = services.locationService;
  return (
    <>
      <ChoiceControl
        title="Location availability"
        options={['precise', 'approximate', 'servicesOff']}
        value={useStore(system).availability}
        onChange={(availability) => system.setState({ availability })}
      />
      <GpsControls services={services} />
      <AnnouncementMonitor services={services} />
    </>
  );
}
