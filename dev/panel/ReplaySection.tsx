import { useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { Recording } from '../../src/analysis/samples';
import type { FakeDevice } from '../fakes/assembleFakeDevice';
import { replayRecording } from '../fakes/replayRecording';
import { ROUTE_SHAPE_COUNT } from '../simulator/routeShapes';
import { simulateDrive, type DrivingStyle } from '../simulator/simulateDrive';
import { chooseRecording } from './chooseRecording';
import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { panelStyles } from './panelStyles';
import { useAsyncAction } from './useAsyncAction';

const SPEED_FACTORS = { '1×': 1, '10×': 10, '30×': 30, '100×': 100 };
const STYLES = { Smooth: 'smooth', Average: 'average', Rough: 'rough' } as const;
const ROUTE_INDEXES = Object.fromEntries(
  Array.from({ length: ROUTE_SHAPE_COUNT }, (_, index) => [index + 1, index]),
);

export function ReplaySection({ device }: { device: FakeDevice }): ReactNode {
  const { state } = device.location;
  const isRecording = useSyncExternalStore(state.subscribe, state.getValue).isTaskRegistered;
  const [speedFactor, setSpeedFactor] = useState(100);
  const [style, setStyle] = useState<DrivingStyle>('average');
  const [routeIndex, setRouteIndex] = useState(0);
  const [percent, setPercent] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  async function replay(recording: Recording | null): Promise<void> {
    if (!recording) return;
    const controller = new AbortController();
    abortControllerRef.current = controller;
    // Tapping Stop in the app ends the replay.
    const unsubscribe = state.subscribe(({ isTaskRegistered }) => {
      if (!isTaskRegistered) controller.abort();
    });
    await replayRecording(device, recording, {
      speedFactor,
      signal: controller.signal,
      onProgress: (progress) => setPercent(Math.floor(progress * 100)),
    }).finally(unsubscribe);
  }

  const isDisabled = !isRecording || isRunning;
  return (
    <View style={panelStyles.section}>
      <Text style={panelStyles.heading}>Replay a drive</Text>
      <Text style={panelStyles.hint}>Tap Start in the app, replay a drive, then tap Stop.</Text>
      <PanelChoice
        label="Speed"
        options={SPEED_FACTORS}
        value={speedFactor}
        onChange={setSpeedFactor}
      />
      <PanelChoice label="Style" options={STYLES} value={style} onChange={setStyle} />
      <PanelChoice
        label="Route"
        options={ROUTE_INDEXES}
        value={routeIndex}
        onChange={setRouteIndex}
      />
      <PanelButton
        label="Replay a simulated drive"
        isDisabled={isDisabled}
        onPress={() =>
          runAction(() => replay(simulateDrive({ routeIndex, style, seed: Date.now() })))
        }
      />
      <PanelButton
        label="Replay locations.csv and motion.csv…"
        isDisabled={isDisabled}
        onPress={() => runAction(() => chooseRecording().then(replay))}
      />
      {isRunning && (
        <PanelButton
          label="Cancel the replay"
          onPress={() => abortControllerRef.current?.abort()}
        />
      )}
      {percent !== null && isRecording && (
        <Text style={panelStyles.text}>
          {percent === 100 && !isRunning ? 'Replay finished' : `Replayed ${percent}%`}
        </Text>
      )}
      {errorMessage && <Text style={panelStyles.error}>{errorMessage}</Text>}
    </View>
  );
}
