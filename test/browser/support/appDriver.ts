import type { Locator, Page } from '@playwright/test';
import { PhoneDriver } from './phoneDriver';

/** A Monday. London is on UTC in January, so local times parse as UTC. */
export const START_DATE = '2027-01-11';

/** `time` is `HH:MM` on `START_DATE`, or `YYYY-MM-DDTHH:MM`. */
function parseTime(time: string) {
  return new Date(`${time.includes('T') ? time : `${START_DATE}T${time}`}:00Z`);
}

function getRegion(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

/** The first phone, with the panel and the browser clock. */
export class AppDriver extends PhoneDriver {
  readonly secondPhone: PhoneDriver;
  readonly panel: Locator;
  readonly notifications: Locator;
  readonly widget: Locator;

  constructor(readonly page: Page) {
    super(getRegion(page, 'Phone'));
    this.secondPhone = new PhoneDriver(getRegion(page, 'Second phone'));
    this.panel = getRegion(page, 'Controls');
    this.notifications = getRegion(page, 'Notifications');
    this.widget = getRegion(page, 'Widget').getByRole('group', {
      name: 'medium size',
    });
  }

  async openApp(time = '08:00', url = '/') {
    await this.page.clock.install({ time: parseTime(time) });
    await this.page.clock.setFixedTime(parseTime(time));
    await this.page.goto(url);
    await this.phone.getByRole('tab', { name: 'Today' }).waitFor();
  }

  /** The date stays frozen between calls; timers keep running. */
  async setTime(time: string) {
    await this.page.clock.setFixedTime(parseTime(time));
    await this.page.clock.fastForward(1000);
  }

  async setPanelCheckbox(name: string, isChecked: boolean) {
    await this.panel
      .getByRole('checkbox', { name, exact: true })
      .setChecked(isChecked);
  }

  async selectPanelOption(name: string, label: string) {
    await this.panel.getByLabel(name, { exact: true }).selectOption({ label });
  }

  async pressPanelButton(name: string) {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  async loadSampleTrips() {
    await this.pressPanelButton('Load sample trips');
    await this.expectText('From your 10 trips');
  }

  async recordTrip(departureTime: string, arrivalTime: string) {
    await this.setTime(departureTime);
    await this.pressButton('Leave');
    await this.getButton('Arrive').waitFor();
    await this.setTime(arrivalTime);
    await this.pressButton('Arrive');
    await this.getButton('Leave').waitFor();
  }
}
