import { createPdf } from '#dev/automation/create-pdf.js'
import { openDocument } from '#dev/automation/documents.js'
import { longPress } from '#dev/automation/touch.js'
import { openSeededFile, submitPassword } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'

const MIN_TARGET_SIZE = 44
// Longer than a transition, so that the previous page is gone and the lists have rendered.
const SETTLE_DELAY_MS = 1000

const tapTab = name => page => page.getByRole('tab', { name }).tap()
const tapButton = name => page => page.getByRole('button', { name }).first().tap()
const tapRadio = name => page => page.getByRole('radio', { name, exact: true }).tap()
const searchFor = query => page => page.getByRole('textbox').or(page.getByRole('searchbox')).fill(query)
const openFile = name => [tapTab('Search'), searchFor(name), tapButton(new RegExp(`^${name}`))]

// Each step ends on a screen that is checked.
const TOURS = {
  Inbox: [tapButton(/^Actions for/), tapButton('Rename'), tapButton('Cancel'), page => longPress(page.getByTestId('item-row').first())],
  Browse: [tapTab('Browse'), tapButton(/^Clients/), tapButton(/^Sort by/), tapButton('Close'), tapTab('Browse'), tapButton(/^Images/)],
  Storage: [tapTab('Storage'), tapButton('largest files'), tapButton('Back'), tapButton('Review'), tapButton('Keep one')],
  Settings: [
    tapTab('Settings'),
    page => page.getByRole('switch', { name: 'Use vault' }).tap(),
    tapButton('About privacy'),
    tapButton('Back'),
    tapButton('Open-source licences'),
    tapButton('Back'),
    tapButton('Open vault')
  ],
  'the video player': [
    ...openFile('Northern Light S01E01.mkv'),
    tapButton('Pause'),
    tapButton('Search transcript'),
    tapButton('Close search'),
    tapButton('Full screen'),
    tapButton('Lock controls')
  ],
  'the track sheet': [
    ...openFile('Northern Light S01E01.mkv'),
    tapButton(/^Audio: (?!loading)/),
    tapRadio('Speed'),
    tapRadio('Subtitles'),
    tapButton(/^Encoding/),
    tapButton('Back to subtitles'),
    tapButton('Load subtitle file…')
  ],
  'the audio queue and options': [
    tapTab('Browse'),
    tapButton(/^Audio/),
    tapButton(/^01 First Light/),
    tapButton(/^Speed/),
    tapRadio('0.5×'),
    tapButton(/^Sleep timer/)
  ],
  'the audio player': [...openFile('03 Low Tide.flac'), page => page.evaluate(() => window.sheaf.platform.backButton.press())],
  'the image viewer': [tapTab('Browse'), tapButton(/^Images/), tapButton(/\.jpg/)],
  'the PDF viewer': [tapTab('Browse'), tapButton(/^Documents/), tapButton(/^Q3 board report/), tapButton(/Go to page$/)],
  'the code viewer': [tapTab('Browse'), tapButton(/^Code & Text/), tapButton(/\.py/), tapButton('Find in document'), page => page.getByLabel('Text to find').fill('def')],
  'the spreadsheet viewer': [page => openDocument(page, { name: 'Costs.xlsx', path: 'dev/sample-library/files/Inbox/Budget 2027.xlsx' })],
  'the password form': [page => openSeededFile(page, { name: 'Locked.pdf', content: createPdf({ pageCount: 1, password: 'a' }) }).then(() => submitPassword(page, 'b'))],
  'the Unsupported card': [page => openSeededFile(page, { name: 'model.blend', content: new Uint8Array(8) })],
  'the archive sheet': [tapTab('Browse'), tapButton(/^Archives/), tapButton(/\.zip/)]
}

// A focusable element is a control too, so one that lacks a role is reported instead of missed.
function describeControls () {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  const selector = [...roles.map(role => `[role="${role}"]`), 'input', '[tabindex="0"]'].join()
  return [...document.querySelectorAll(`#root :is(${selector})`)]
    .filter(element => !element.closest('[aria-hidden="true"]') && element.checkVisibility())
    .map(element => ({
      label: element.getAttribute('aria-label'),
      role: element.getAttribute('role') ?? element.type,
      text: element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight
    }))
}

const isAccessible = ({ label, role, width, height }) => Boolean(label && role) && Math.min(width, height) >= MIN_TARGET_SIZE

test.each(Object.keys(TOURS))('each control of %s has a role, a label and a 44 pt target', async tourName => {
  const { page } = await openApp({ library: 'sample', viewport: { width: 320, height: 568 } })
  const violations = []
  for (const performStep of [tapTab('Inbox'), ...TOURS[tourName]]) {
    await performStep(page)
    await page.waitForTimeout(SETTLE_DELAY_MS)
    const controls = await page.evaluate(describeControls)
    expect(controls.length).toBeGreaterThan(0)
    violations.push(...controls.filter(control => !isAccessible(control)))
  }
  expect(violations).toEqual([])
})
