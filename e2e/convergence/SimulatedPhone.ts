import { getAdapter } from 'axios';

import { type FakeDevice, relaunchFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createSessionControls } from '../../dev/panel/sessionControls';
import type { Random } from '../../dev/simulator/random';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { type AppServices, createAppServices } from '../../src/services/createAppServices';
import { getStack } from '../support/stack';
import { type DriveWriteObserver, FaultyNetwork } from './FaultyNetwork';

interface PhoneOptions {
  name: string;
  email: string;
  device: FakeDevice;
  random: Random;
  observeDriveWrite: DriveWriteObserver;
}

/** The app's real services on a fake device, behind a faulty network. */
export class SimulatedPhone {
  readonly name: string;
  readonly network: FaultyNetwork;
  restartCount = 0;
  device: FakeDevice;
  private readonly email: string;
  private services: AppServices;

  constructor({ name, email, device, random, observeDriveWrite }: PhoneOptions) {
    this.name = name;
    this.email = email;
    this.device = device;
    this.network = new FaultyNetwork(random, getAdapter('http'), observeDriveWrite);
    this.services = this.launchServices();
  }

  /** Signs in when necessary: at the start, and after lost refresh responses end the session. */
  async getAccount(): Promise<AccountServices> {
    const controls = createSessionControls(getStack().inboxUrl);
    controls.setServices(this.services);
    const { account } = (await controls.getServices()).session.store.getState();
    if (account) return account;

    const wasFaulty = this.network.isFaulty;
    this.network.isFaulty = false;
    await controls.signIn(this.email);
    this.network.isFaulty = wasFaulty;
    return controls.getAccount();
  }

  /** Kills the app in the middle of whatever it is doing, and launches it again. */
  async restart(): Promise<void> {
    const relaunch = relaunchFakeDevice(this.device);
    // Not awaited: the killed process's SQL calls never settle.
    void this.services.dispose();
    this.device = await relaunch;
    await this.network.waitUntilIdle();
    this.services = this.launchServices();
    this.restartCount += 1;
  }

  dispose(): Promise<void> {
    return this.services.dispose();
  }

  private launchServices(): AppServices {
    const transport = { ...this.device.transport, httpAdapter: this.network.adapter };
    return createAppServices({ ...this.device, transport });
  }
}
