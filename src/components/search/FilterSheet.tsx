import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useClassFilters } from '../../hooks/useClassFilters';
import { useIsLocationPromptDue } from '../../hooks/useSearchOrigin';
import { useAppDispatch } from '../../store/hooks';
import { requestLocation } from '../../store/locationSlice';
import type { FilterName } from '../../types/classFilters';
import { EMPTY_FILTERS, getActiveRadiusKm } from '../../utils/classFilters';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { CategoryFilter } from './CategoryFilter';
import {
  DatesFilter,
  DistanceFilter,
  FormatFilter,
  LevelFilter,
  PriceFilter,
} from './FilterFields';
import {
  convertToFilters,
  convertToFormValues,
  filterFormSchema,
  type FilterFormValues,
  type FilterProps,
} from './filterFormValues';

const COMPONENT_BY_FILTER: Record<FilterName, ComponentType<FilterProps>> = {
  categories: CategoryFilter,
  format: FormatFilter,
  level: LevelFilter,
  dates: DatesFilter,
  price: PriceFilter,
  radiusKm: DistanceFilter,
};

/** Edits the filters in `filterNames`. They apply on "Show classes"; dismissing discards them. */
export function FilterSheet({
  filterNames,
  isVisible,
  onClose,
}: SheetProps & { filterNames: FilterName[] }): ReactElement {
  const dispatch = useAppDispatch();
  const [filters, changeFilters] = useClassFilters();
  const isLocationPromptDue = useIsLocationPromptDue();
  const { control, handleSubmit, reset, setValue, clearErrors } = useForm({
    defaultValues: convertToFormValues(filters),
    resolver: yupResolver(filterFormSchema),
  });

  useEffect(() => {
    if (isVisible) reset(convertToFormValues(filters));
  }, [isVisible, filters, reset]);

  function resetFields(): void {
    const emptyValues = convertToFormValues(EMPTY_FILTERS);
    for (const name of filterNames) setValue(name, emptyValues[name]);
    clearErrors();
  }

  function applyFilters(values: FilterFormValues): void {
    const newFilters = convertToFilters(values);
    changeFilters(newFilters);
    onClose();
    if (isLocationPromptDue && getActiveRadiusKm(newFilters)) void dispatch(requestLocation());
  }

  return (
    <BottomSheet
      title="Filters"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Row gap="md">
          <LabelButton label="Reset" variant="outline" onPress={resetFields} />
          <LabelButton label="Show classes" grow={1} onPress={handleSubmit(applyFilters)} />
        </Row>
      }
    >
      <Column gap="xl">
        {filterNames.map((name) => {
          const Filter = COMPONENT_BY_FILTER[name];
          return <Filter key={name} control={control} />;
        })}
      </Column>
    </BottomSheet>
  );
}
