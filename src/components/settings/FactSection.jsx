import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, SectionHeader } from '../common';

/**
 * @param {Object<string, string>} props.iconByFact The icon of each fact, whose
 *   title and message are the strings under `settings.facts.<fact>`.
 */
const FactSection = ({ title, tone, iconByFact }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      <CardGroup>
        {Object.entries(iconByFact).map(([fact, icon]) => (
          <ListRow
            key={fact}
            alignTop
            icon={icon}
            tone={tone}
            title={t(`settings.facts.${fact}.title`)}
            subtitle={t(`settings.facts.${fact}.message`)}
          />
        ))}
      </CardGroup>
    </>
  );
};

export default FactSection;
