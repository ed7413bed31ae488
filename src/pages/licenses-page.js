// The open-source software that ships in the app. scripts/generate-licenses.mjs writes the list.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { Divider } from '#src/components/common/divider.js'
import { Row } from '#src/components/common/row.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { LicenseSheet } from '#src/components/settings/license-sheet.js'
import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import licenseList from '../../assets/licenses/packages.json'

export function LicensesPage () {
  const { present } = useOverlays()
  const scrollProps = useScrollRestoration()
  const { components, packages, texts } = licenseList
  const items = [
    { heading: 'Engines and fonts', count: components.length },
    ...components,
    { heading: 'JavaScript packages', count: packages.length },
    ...packages
  ]

  function renderItem ({ item }) {
    if (item.heading) return <SectionLabel label={item.heading} value={item.count} />
    const showLicense = () => present(({ isOpen, close }) => <LicenseSheet isOpen={isOpen} onClose={close} {...item} text={texts[item.textIndex]} />)
    return (
      <>
        <Row label={item.name} detail={item.license} hasChevron onPress={showLicense} />
        <Divider inset={spacing.page} />
      </>
    )
  }

  return (
    <Page>
      <BackHeader title='Open-source licences' hasDivider />
      <FlashList
        data={items}
        keyExtractor={item => item.heading ?? item.name}
        getItemType={item => item.heading ? 'heading' : 'row'}
        renderItem={renderItem}
        style={styles.list}
        {...scrollProps}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: sizes.wideLayout, alignSelf: 'center' }
})
