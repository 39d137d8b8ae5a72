import fs from 'node:fs/promises';
import { expect } from '@playwright/test';
import { buildPuzzles } from '../../support/puzzles';
import { createPhotoFile } from './input-files';

/** Operates the app in `page` through roles and accessible names, as a user or a screen reader would. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /**
   * Opens the app with one stored puzzle per element of `fieldsList`, numbered from 1.
   * One with a `photoSize` gets a gallery photo of that size.
   */
  async open(fieldsList = []) {
    await this.page.goto('/');
    await this.waitUntilReady();
    const puzzles = [];
    for (const { photoSize, ...puzzle } of buildPuzzles(fieldsList)) {
      const hue = 40 * puzzle.catalogNumber;
      const photo = photoSize && (await createPhotoFile(this.page, { ...photoSize, hue }));
      puzzles.push({ ...puzzle, photoBytes: photo && [...photo.buffer] });
    }
    await this.accessStorage('insertPuzzles', puzzles);
  }

  async restart() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  waitUntilReady() {
    return this.page.getByRole('tablist').waitFor();
  }

  /** Calls a function of test/e2e/app/storage-access.js in the page. */
  accessStorage(functionName, argument) {
    return this.page.evaluate(
      ([name, value]) => window.storageAccess[name](value),
      [functionName, argument],
    );
  }

  readPuzzles() {
    return this.accessStorage('readPuzzles');
  }

  /** Sets fields that test/e2e/app/faults.js reads. */
  setFaults(faults) {
    return this.page.evaluate((patch) => Object.assign(window.faults, patch), faults);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.getControl('textbox', label);
  }

  getCards() {
    return this.getControl('button', /, #\d+, /);
  }

  getCard(title) {
    return this.getCards().filter({ has: this.getText(title) });
  }

  /** A dialog's button follows the screen's button of the same name, so the last one is on top. */
  pressButton(name) {
    return this.getControl('button', name).last().click();
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  async selectFromMenu(menuName, optionName) {
    await this.pressButton(menuName);
    await this.selectOption(optionName);
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  async longPressCard(title) {
    await this.getCard(title).hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog').waitFor();
    await this.page.mouse.up();
  }

  async openEditor(title) {
    await this.getCard(title).click();
    await this.pressButton('Edit');
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Presses Save and waits for the Detail screen. */
  async savePuzzle() {
    await this.pressButton('Save');
    await this.getControl('button', 'Change status').waitFor();
  }

  /** Presses `buttonName` and answers the system picker with `file`: `{ name, mimeType, buffer }`. */
  async pickFile(buttonName, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  /** Presses `buttonName` and returns the file that leaves the app, in the form that pickFile takes. */
  async receiveFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    const buffer = await fs.readFile(await download.path());
    return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
  }

  /** Opens the Backup screen through the Settings row `rowTitle`. */
  async openBackup(rowTitle) {
    await this.openTab('Settings');
    await this.pressButton(new RegExp(`^${rowTitle}, `));
  }

  async previewImport(file) {
    await this.openBackup('Import CSV');
    await this.pickFile('Choose file', file);
  }

  async selectReplaceAll() {
    await this.selectOption('Replace all');
    await this.getField('Type REPLACE to confirm').fill('REPLACE');
  }

  async confirmImport() {
    await this.pressButton('Confirm');
    await this.pressButton('Back to collection');
  }

  /** Expects exactly the cards with `titles`, in reading order. Recycling shuffles the DOM order. */
  expectCards(titles) {
    const readTitles = (cards) =>
      cards
        .map((card) => ({
          title: card.ariaLabel.split(', #')[0],
          box: card.getBoundingClientRect(),
        }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ title }) => title);
    return expect.poll(() => this.getCards().evaluateAll(readTitles)).toEqual(titles);
  }
}
