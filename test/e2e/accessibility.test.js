import { TOURS } from '#test/support/chromium/accessibility-tours.js'
import { openApp } from '#test/support/chromium/open-app.js'

const MIN_TARGET_SIZE = 44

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

// Returns the controls of every screen that the steps reach.
async function collectControls (page, steps) {
  const controls = []
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(page)
      continue
    }
    const element = step.locate(page).first()
    await element.waitFor()
    controls.push(...await page.evaluate(describeControls))
    await step.act?.(element)
  }
  return controls
}

test.each(Object.keys(TOURS))('each control of %s has a role, a label and a 44 pt target', async tourName => {
  const { page } = await openApp({ library: 'sample', viewport: { width: 320, height: 568 } })
  const controls = await collectControls(page, TOURS[tourName])
  expect(controls.length).toBeGreaterThan(0)
  expect(controls.filter(control => !isAccessible(control))).toEqual([])
})
