import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {SampleTrip} from '../dev/sampleData/sampleTrips';
import type {Movement} from '../dev/simulator/createSimulator';
import type {StateChanges} from '../dev/simulator/createStateStore';
import type {Readings} from '../dev/simulator/readings';
import {SIMULATOR_STATE_KEY} from '../dev/simulator/simulatorState';
import type {Language} from '../src/domain/language';
import type {TabName} from '../src/domain/screenName';
import type {Settings} from '../src/domain/settings';

export interface LaunchOptions extends StateChanges {
  /** Shows the first-launch screen, with every permission undetermined. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  /** `true` stores the six standard sample trips. */
  sampleTrips?: true | SampleTrip[];
  /** Runs in the page before the app starts, so it cannot use the test's variables. */
  beforeLaunch?: () => unknown;
}

const INITIAL_STATE: StateChanges = {
  appStatus: 'terminated',
  timeMs: Date.parse('2026-09-19T09:41:00+02:00'),
  isClockRunning: false,
  isPlaying: false,
  addressSource: 'fixed',
};

const MIN_TOAST_DURATION_MS = 4000;

/** Controls the simulated phone. Each method resolves when the app has processed the change. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly language: Language,
    private readonly t: TFunction,
  ) {}

  /** By default the app is past its first launch, has every permission, and has no fix yet. */
  async launch({
    isFreshInstall = false,
    settings,
    sampleTrips,
    beforeLaunch,
    ...changes
  }: LaunchOptions = {}) {
    await this.page.addInitScript(
      ({key, state}) => {
        localStorage[key] ??= JSON.stringify(state);
      },
      {key: SIMULATOR_STATE_KEY, state: INITIAL_STATE},
    );
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'simulator' in window);

    await this.page.evaluate(fields => window.simulator.storeSettings(fields), {
      hasCompletedFirstLaunch: !isFreshInstall,
      ...settings,
    });
    if (!isFreshInstall) {
      await this.setState({
        permissions: {location: 'always', motion: 'granted'},
      });
    }
    if (this.language !== 'en') {
      await this.setState({languageTag: this.language});
    }
    if (sampleTrips) {
      await this.page.evaluate(
        trips => window.simulator.addSampleTrips(trips),
        sampleTrips === true ? undefined : sampleTrips,
      );
    }
    await this.setState(changes);
    if (beforeLaunch) {
      await this.page.evaluate(beforeLaunch);
    }
    await this.enterForeground();
  }

  setState(changes: StateChanges) {
    return this.page.evaluate(fields => {
      window.simulator.setState(fields);
      return window.simulator.waitUntilIdle();
    }, changes);
  }

  setFix(readings: Partial<Readings> = {}) {
    return this.page.evaluate(
      fields => window.simulator.setFix(fields),
      readings,
    );
  }

  move(movement: Movement) {
    return this.page.evaluate(
      fields => window.simulator.move(fields),
      movement,
    );
  }

  advanceTime(durationMs: number) {
    return this.page.evaluate(
      value => window.simulator.advanceTime(value),
      durationMs,
    );
  }

  enterBackground() {
    return this.setState({appStatus: 'background'});
  }

  enterForeground() {
    return this.setState({appStatus: 'foreground'});
  }

  terminate() {
    return this.setState({appStatus: 'terminated'});
  }

  async relaunch() {
    await this.terminate();
    await this.enterForeground();
  }

  async openTab(tabName: TabName) {
    const name = this.t(`common.tabs.${tabName}`);
    const tab = this.page.getByRole('tab', {name, exact: true});
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await this.waitUntilIdle();
  }

  /** Presses the button with exactly this name. One in a sheet takes precedence. */
  async pressButton(name: string) {
    await this.page.getByRole('button', {name, exact: true}).last().click();
    await this.waitUntilIdle();
  }

  async startTrip() {
    await this.openTab('Speed');
    await this.pressButton(this.t('recording.start'));
  }

  async finishTrip() {
    await this.pressButton(this.t('recording.stop'));
    await this.pressButton(this.t('recording.stopSheet.confirm'));
  }

  /** From now on, a real timer of at least `minDelayMs` never fires, so that no step races it. */
  disableTimers(minDelayMs: number) {
    return this.page.evaluate(thresholdMs => {
      const setRealTimeout = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0, ...args: []) =>
          delayMs < thresholdMs
            ? setRealTimeout(callback, delayMs, ...args)
            : 0,
      });
    }, minDelayMs);
  }

  disableToastTimeouts() {
    return this.disableTimers(MIN_TOAST_DURATION_MS);
  }

  waitUntilIdle() {
    return this.page.evaluate(() => window.simulator.waitUntilIdle());
  }
}
