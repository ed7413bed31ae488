// The Search tab in each of its states.

import { seedFiles } from '#dev/automation/files.js'
import { chooseOption, getButton } from '#dev/automation/organize.js'
import { searchFor, waitUntilIndexed } from '#dev/automation/search.js'

const LONG_NAMES = [
  'Minutes of the extraordinary general meeting about the harbour extension, second revised draft with comments.md',
  '季度财务报告 harbour 最终版本.txt',
  'تقرير harbour السنوي.txt',
  ...[1, 2, 3, 4].map(number => `Old harbour ${number}.txt`)
]

async function showResults (page, query) {
  await waitUntilIndexed(page)
  await searchFor(page, query)
}

async function chooseFilter (page, filterName, optionLabel) {
  await getButton(page, `Filter by ${filterName}`).tap()
  await chooseOption(page, optionLabel)
}

// Makes every full-text query reject, or stay pending.
async function interceptSearch (page, outcome) {
  await page.evaluate(outcome => {
    const { database } = window.sheaf.platform
    const { query } = database
    const createResult = () => new Promise((resolve, reject) => outcome === 'error' && reject(new Error('disk I/O error')))
    database.query = (sql, params) => sql.includes('MATCH') ? createResult() : query(sql, params)
  }, outcome)
  await showResults(page, 'quarter')
}

export const scenes = [
  { name: 'recent', arrange: page => showResults(page, '') },
  { name: 'results', arrange: page => showResults(page, 'quarter') },
  { name: 'dialogue', arrange: page => showResults(page, 'we sail') },
  {
    name: 'indexing',
    async arrange (page) {
      await showResults(page, 'quarter')
      await page.evaluate(() => window.sheaf.controls.setAppState('background'))
      await seedFiles(page, Array.from({ length: 12 }, (_, index) => ({ name: `Timetable ${index}.txt` })))
      await chooseFilter(page, 'date', 'Past year')
    }
  },
  {
    name: 'type-filter',
    async arrange (page) {
      await showResults(page, 'quarter')
      await getButton(page, 'Filter by type').tap()
    }
  },
  {
    name: 'long-names',
    async arrange (page) {
      await seedFiles(page, LONG_NAMES.map(name => ({ name, content: '港口 harbour 的季度财务报告已经完成，董事会将在下周一审议明年的预算和新的航线计划。' })).reverse())
      await showResults(page, 'harbour')
    }
  },
  { name: 'no-results', arrange: page => showResults(page, 'zeppelin') },
  {
    name: 'no-results-filtered',
    async arrange (page) {
      await showResults(page, 'quarter')
      await chooseFilter(page, 'type', 'Archives')
    }
  },
  { name: 'empty-library', options: { library: 'empty' }, arrange: page => showResults(page, '') },
  { name: 'loading', arrange: page => interceptSearch(page, 'pending') },
  { name: 'error', arrange: page => interceptSearch(page, 'error') }
]
