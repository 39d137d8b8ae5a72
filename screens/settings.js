import AboutSection from '../components/settings/about-section';
import DataSection from '../components/settings/data-section';
import LanguageCard from '../components/settings/language-card';
import ThemeSection from '../components/settings/theme-section';
import Page from '../components/ui/page';
import Screen from '../components/ui/screen';

export default function Settings() {
  return (
    <Screen>
      <Page>
        <ThemeSection />
        <LanguageCard />
        <DataSection />
        <AboutSection />
      </Page>
    </Screen>
  );
}
