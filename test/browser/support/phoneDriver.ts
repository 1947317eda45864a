import { expect, type Locator } from '@playwright/test';

/** Operates one phone through what its user sees. */
export class PhoneDriver {
  constructor(readonly phone: Locator) {}

  getButton(name: string | RegExp) {
    return this.phone.getByRole('button', { name, exact: true });
  }

  getSwitch(name: string) {
    return this.phone.getByRole('switch', { name, exact: true });
  }

  getField(label: string) {
    return this.phone
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.phone
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async answerDialog(name: string) {
    await this.phone
      .getByRole('alertdialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async openTab(name: 'Today' | 'Destinations' | 'Settings') {
    await this.phone.getByRole('tab', { name }).click();
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text: string | RegExp) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  async selectDestination(name: string) {
    await this.pressButton(/^Destination /);
    await this.phone.getByRole('radio', { name }).click();
  }

  /** Pressing the selected tab pops its stack. */
  async openDestinationList() {
    await this.openTab('Destinations');
    await this.openTab('Destinations');
    await expect(this.getButton('Add destination')).toBeVisible();
  }

  async openDestination(name: string) {
    await this.openDestinationList();
    await this.phone
      .getByRole('button')
      .filter({ hasText: name })
      .first()
      .click();
  }

  async addDestination(
    name: string,
    target: string,
    fillMoreFields = async () => {},
  ) {
    await this.openDestinationList();
    await this.pressButton('Add destination');
    await this.getField('Name').fill(name);
    await this.getField('Target arrival').fill(target);
    await fillMoreFields();
    await this.pressButton('Save');
    await this.openTab('Today');
  }

  /** Each trip is `[date, departure time, arrival time]`. */
  async addPastTrips(destinationName: string, trips: string[][]) {
    await this.openDestination(destinationName);
    for (const [date, departureTime, arrivalTime] of trips) {
      await this.pressButton('Add past trip');
      await this.getField('Departure date').fill(date);
      await this.getField('Departure time').fill(departureTime);
      await this.getField('Arrival date').fill(date);
      await this.getField('Arrival time').fill(arrivalTime);
      await this.pressButton('Save');
    }
    await this.openTab('Today');
  }

  /** Office at 09:00 with trips of 30, 35 and 40 min, which suggests 08:20. */
  async addOfficeWithThreeTrips(fillMoreFields = async () => {}) {
    await this.addDestination('Office', '09:00', fillMoreFields);
    await this.addPastTrips('Office', [
      ['2027-01-05', '08:10', '08:40'],
      ['2027-01-06', '08:10', '08:45'],
      ['2027-01-07', '08:10', '08:50'],
    ]);
  }
}
