// The progress of each running job, with Cancel where the job allows it.

import { useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { JobProgress } from '#src/components/common/job-progress.js'
import { cancelJob, selectJobs } from '#src/store/jobs.js'
import { spacing } from '#src/styles/spacing.js'

// A job that ends sooner than this would only make the layout jump.
const SHOW_DELAY_MS = 250

export function RunningJobs () {
  return useSelector(selectJobs).map(job => <RunningJob key={job.id} job={job} />)
}

function RunningJob ({ job }) {
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isVisible) return null
  return (
    <JobProgress
      label={job.label}
      progress={job.progress}
      onCancel={job.isCancellable ? () => dispatch(cancelJob(job.id)) : undefined}
      style={{ paddingLeft: insets.left + spacing.page, paddingRight: insets.right + spacing.page }}
    />
  )
}
