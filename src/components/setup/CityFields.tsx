import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../stores/settingsStore';
import { findCity, LARGEST_CITIES, OTHER_CITIES, type City } from '../../utils/cities';
import { formatDecimalInput } from '../../utils/numbers';
import type { ProjectFormValues } from '../../utils/setupForms';
import { NumberField, TextField } from '../forms';
import { Chip, ChipPill, Column, Row, Select, Text } from '../ui';

/** The city, coordinates and time zone of a project. A preset city fills in all of them. */
export function CityFields(): ReactNode {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  const { values, setValues, setFieldValue } = useFormikContext<ProjectFormValues>();
  const selectedCity = findCity(values.city);

  function selectCity({ names, lat, lng, timeZone }: City, name = names[language]): void {
    void setValues({
      ...values,
      city: name,
      lat: formatDecimalInput(lat),
      lng: formatDecimalInput(lng),
      timeZone,
    });
  }

  function changeCityName(name: string): void {
    const city = findCity(name);
    // Typing never replaces coordinates, which may be more exact than the preset's.
    if (city && !values.lat && !values.lng) selectCity(city, name);
    else void setFieldValue('city', name);
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="detail">{t('setup.project.cityHint')}</Text>
        <Row gap="sm" rowGap="none" wrap>
          {LARGEST_CITIES.map((city) => (
            <Chip
              key={city.names.en}
              label={city.names[language]}
              isSelected={city === selectedCity}
              onPress={() => selectCity(city)}
            />
          ))}
          <Select
            label={t('setup.project.moreCities')}
            options={OTHER_CITIES.map((city) => ({ value: city, label: city.names[language] }))}
            value={selectedCity}
            onChange={selectCity}
          >
            <ChipPill label={t('common.destinations.More')} trailingIcon="chevron-down" />
          </Select>
        </Row>
      </Column>
      <Row align="flex-start">
        <TextField name="city" label={t('setup.project.city')} onChangeText={changeCityName} grow />
        <TextField
          name="timeZone"
          label={t('setup.project.timeZone')}
          autoCapitalize="none"
          autoCorrect={false}
          grow
        />
      </Row>
      <Row align="flex-start">
        <NumberField name="lat" label={t('setup.project.latitude')} unit="°N" isSigned grow />
        <NumberField name="lng" label={t('setup.project.longitude')} unit="°E" isSigned grow />
      </Row>
    </>
  );
}
