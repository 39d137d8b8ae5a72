import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CARD_GAP } from '../../global/theme';
import BackHeader from '../ui/back-header';
import FooterBar from '../ui/footer-bar';
import Page from '../ui/page';
import Screen from '../ui/screen';

// Room for the suggestions or the error message below the focused field.
const FIELD_CLEARANCE = 72;
// In a lower window, such as a phone in landscape, a footer above the keyboard would hide the form.
const MIN_HEIGHT_FOR_STICKY_FOOTER = 640;

/** A screen whose footer and focused field stay above the keyboard. */
export default function FormScreen({ title, footer, scrollViewRef, contentRef, children }) {
  const isFooterSticky = useWindowDimensions().height >= MIN_HEIGHT_FOR_STICKY_FOOTER;
  const [footerHeight, setFooterHeight] = useState(0);
  const footerBar = (
    <FooterBar
      isSticky={isFooterSticky}
      onContentLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </FooterBar>
  );
  return (
    <Screen header={<BackHeader isCancelable title={title} />} footer={footerBar}>
      <Page
        ref={scrollViewRef}
        scrollComponent={KeyboardAwareScrollView}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + FIELD_CLEARANCE}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
