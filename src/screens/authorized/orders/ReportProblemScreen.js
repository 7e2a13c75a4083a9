import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOrderQuery, useReportProblem } from '../../../api/orders';
import { useIsUploading } from '../../../api/uploads';
import AttachmentField from '../../../components/form/AttachmentField';
import FieldMessage from '../../../components/form/FieldMessage';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import FilterChipGroup from '../../../components/view/FilterChipGroup';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SectionHeading from '../../../components/view/SectionHeading';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Typography from '../../../components/view/Typography';
import useValidatedForm from '../../../hooks/useValidatedForm';
import ClaimedUnitsField from './ClaimedUnitsField';
import StatementField from './StatementField';

const REASONS = ['damaged', 'missing', 'wrong_item', 'expiry_issue', 'other'];
const MAX_PHOTO_COUNT = 5;
const DEFAULT_VALUES = { reason: '', lines: null, note: '', photos: [] };

const listClaimedLines = quantities =>
  Object.entries(quantities ?? {})
    .filter(([, qty]) => qty > 0)
    .map(([lineId, qty]) => ({ order_line_id: lineId, qty }));

const createSchema = t =>
  z.object({
    reason: z.enum(REASONS, t('orders.report.reasonRequired')),
    lines: z
      .record(z.string(), z.number())
      .refine(
        quantities => listClaimedLines(quantities).length > 0,
        t('orders.report.unitsRequired'),
      )
      .nullable(),
    note: z.string().trim().min(1, t('orders.report.noteRequired')),
    photos: z.array(z.any()),
  });

const ReportProblemScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const reportProblem = useReportProblem(orderId);
  const isUploading = useIsUploading();
  const form = useValidatedForm(createSchema(t), DEFAULT_VALUES);
  const { control, formState } = form;

  const handleSuccess = () => {
    showSuccessToast(t('orders.report.sent'));
    navigation.popTo('OrderDetail', { orderId });
  };

  const handleSubmit = form.handleSubmit(({ reason, lines, note, photos }) =>
    reportProblem.mutate(
      {
        reason,
        note,
        lines: listClaimedLines(lines),
        photo_ids: photos.map(photo => photo.id),
      },
      { onSuccess: handleSuccess, onError: form.showFieldErrors },
    ),
  );

  const renderReasons = ({ field, fieldState }) => (
    <Column gap="xs">
      <FilterChipGroup>
        {REASONS.map(reason => (
          <FilterChip
            key={reason}
            role="radio"
            label={t(`orders.disputeReason.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </FilterChipGroup>
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );

  const renderUnits = ({ field, fieldState }) => (
    <ClaimedUnitsField
      lines={query.data.lines}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );

  const renderPhotos = ({ field }) => (
    <AttachmentField
      label={t('orders.report.photos')}
      hint={t('orders.report.photosHint', { maxCount: MAX_PHOTO_COUNT })}
      maxCount={MAX_PHOTO_COUNT}
      value={field.value}
      onChange={field.onChange}
    />
  );

  // The choices cannot take focus, so their errors repeat beside the button.
  const choiceError = formState.errors.reason ?? formState.errors.lines;
  const footer = (
    <>
      <Typography
        variant="caption"
        color={choiceError ? 'statusError' : 'foregroundMuted'}
        align="center"
      >
        {choiceError
          ? t('orders.report.incomplete')
          : t('orders.report.consequence')}
      </Typography>
      <ActionButton
        requiresNetwork
        label={t('orders.report.submit')}
        disabled={isUploading}
        isLoading={reportProblem.isPending}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <ScreenLayout
      isSurface
      title={t('orders.actions.dispute')}
      footer={query.data && footer}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <SectionHeading hasMarker title={t('orders.report.reason')} />
            <Controller
              control={control}
              name="reason"
              render={renderReasons}
            />
            <SectionHeading hasMarker title={t('orders.report.units')} />
            <Controller control={control} name="lines" render={renderUnits} />
            <SectionHeading hasMarker title={t('orders.report.details')} />
            <StatementField
              control={control}
              name="note"
              label={t('orders.report.note')}
              hint={t('orders.report.noteHint')}
            />
            <Controller control={control} name="photos" render={renderPhotos} />
          </>
        )}
      </QueryContent>
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </ScreenLayout>
  );
};

export default ReportProblemScreen;
