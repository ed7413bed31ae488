// The Duplicates section of the Storage tab. Showing it runs the scan.

import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Banner } from '#src/components/common/banner.js'
import { Button } from '#src/components/common/button.js'
import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { DUPLICATES_PATH } from '#src/hooks/route-paths.js'
import { useDuplicateScan } from '#src/hooks/use-duplicate-scan.js'
import { useGetDuplicateTotalsQuery } from '#src/store/storage/endpoints.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { ScanProgress } from './scan-progress.js'

export function DuplicatesSummary () {
  const navigate = useNavigate()
  const scan = useDuplicateScan()
  const { data: totals, error: totalsError, isFetching } = useGetDuplicateTotalsQuery()
  const error = scan.error ?? totalsError
  const hasDuplicates = totals?.groupCount > 0
  // Known duplicates stay on screen while a scan with nothing to hash confirms them.
  const isChecking = !error && (hasDuplicates ? Boolean(scan.progress) : scan.isScanning || isFetching)

  return (
    <FramedSection title='Duplicates' hasDividers={false} style={styles.section}>
      {hasDuplicates && (
        <Row label={`Free up ${formatSize(totals.reclaimableBytes)}`} detail={describeDuplicateTotals(totals)} style={styles.row}>
          <Button variant='secondary' label='Review' onPress={() => navigate(DUPLICATES_PATH)} style={styles.button} />
        </Row>
      )}
      {isChecking && <ScanProgress progress={scan.progress} style={[styles.row, styles.scan]} />}
      {!hasDuplicates && !isChecking && !error && (
        <Row label='No duplicates' detail={scan.unreadableCount > 0 ? 'Among the files that could be read' : 'Every file is stored once'} style={styles.row} />
      )}
      {error && (
        <Row label='Couldn’t check' detail={error.userMessage} style={styles.row}>
          <Button variant='secondary' label='Retry' onPress={() => scan.retry()} style={styles.button} />
        </Row>
      )}
      {scan.unreadableCount > 0 && <Banner tone='warning' message={`${formatCount(scan.unreadableCount, 'file')} couldn’t be read`} />}
    </FramedSection>
  )
}

export function describeDuplicateTotals ({ groupCount, fileCount }) {
  return `${formatCount(groupCount, 'group')} · ${formatCount(fileCount, 'file')}`
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  row: { minHeight: 66, paddingBottom: spacing.md },
  scan: { justifyContent: 'center', paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  button: { minHeight: sizes.touchTarget }
})
