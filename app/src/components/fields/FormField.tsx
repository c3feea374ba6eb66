import {
  datedAhead,
  latestNow,
  type Bag,
  type Field,
  type NamedLocation,
  namedLocationsField,
} from '@site-records/domain';
import { getIn } from 'formik';
import type { FieldsForm } from '../../hooks/useFieldsForm';
import { useSetting } from '../../hooks/useSetting';
import { useNow } from '../../hooks/useNow';
import { CLOCK_SKEW_SETTING } from '../../infrastructure/records/recordWriter';
import { useSiteZone } from '../../hooks/useRecords';
import { CheckField } from './CheckField';
import { ChipsField } from './ChipsField';
import { ChoiceField } from './ChoiceField';
import { DateField, InstantField } from './DateField';
import { FilesField } from './FilesField';
import type { FieldProps } from './Labelled';
import {
  LocationField,
  LocationsField,
  ParentLocationField,
} from './LocationField';
import { NumberField, type TypedNumber } from './NumberField';
import { PdfField } from './PdfField';
import { PhotosField } from './PhotosField';
import { RecordField } from './RecordField';
import { SignatureField } from './SignatureField';
import { TextField, type TextFieldProps } from './TextField';
import { YesNoField } from './YesNoField';

const MOST_CHIPS = 4;

/** The props that tie an input to one of a form's values. `path` may be nested, such as `stages.0.title`. */
export function bound<Value, Values extends Bag = Bag>(
  form: Pick<FieldsForm<Values>, 'set'> & { values: object; errors: object },
  path: string,
): Omit<FieldProps<Value>, 'label'> {
  const error: unknown = getIn(form.errors, path);
  return {
    value: getIn(form.values, path) as Value,
    onChange: value => form.set(path, value),
    error: typeof error === 'string' ? error : undefined,
  };
}

function SiteInstantField({
  projectId,
  declared,
  ...field
}: FieldProps<string | null> & {
  projectId?: string;
  declared: Field;
  usualTime?: string;
}) {
  const timeZone = useSiteZone(projectId);
  const [skewMs] = useSetting<number>(CLOCK_SKEW_SETTING);
  const ahead = datedAhead(declared, field.value, latestNow(useNow(), skewMs));
  return timeZone ? (
    <InstantField {...field} error={field.error ?? ahead} timeZone={timeZone} />
  ) : null;
}

interface Props<Values extends Bag> {
  form: FieldsForm<Values>;
  name: keyof Values & string;
  /** Needed for times, photos and links to records. */
  projectId?: string;
  hint?: string;
  /** Passed on to a text input. */
  input?: Partial<TextFieldProps>;
}

/** The input that a field's declaration calls for, with its label and error. */
export function FormField<Values extends Bag>({
  form,
  name,
  projectId,
  hint,
  input,
}: Props<Values>) {
  const declared = form.fields[name];
  if (!declared) {
    throw new Error(`The form has no field ${name}.`);
  }
  const { shape, label, many, initial } = declared.is;
  const props = <Value,>() => ({ label, hint, ...bound<Value>(form, name) });
  const clearable = initial?.() === null;

  if (projectId && name === 'location' && form.fields.locationId) {
    return (
      <LocationField
        projectId={projectId}
        onPick={id => form.set('locationId', id)}
        {...props<string>()}
        {...input}
      />
    );
  }
  // Its input is that of `location`.
  if (name === 'locationId') {
    return null;
  }
  if (projectId && shape === namedLocationsField.is.shape) {
    const named = props<NamedLocation[] | undefined>();
    return (
      <LocationsField
        {...named}
        projectId={projectId}
        value={named.value ?? []}
      />
    );
  }
  switch (shape.kind) {
    case 'text':
      return (
        <TextField
          multiline={shape.long}
          {...props<string>()}
          value={props<string | null>().value ?? ''}
          {...input}
        />
      );
    case 'email':
      return (
        <TextField
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...props<string>()}
          {...input}
        />
      );
    case 'number':
      return <NumberField whole={shape.whole} {...props<TypedNumber>()} />;
    case 'flag':
      return clearable ? (
        <YesNoField {...props<boolean | null>()} />
      ) : (
        <CheckField {...props<boolean>()} />
      );
    case 'choice': {
      const choices = Object.entries(shape.choices);
      const Choices = choices.length <= MOST_CHIPS ? ChipsField : ChoiceField;
      return <Choices choices={choices} {...props<string>()} />;
    }
    case 'date':
      return <DateField clearable={clearable} {...props<string | null>()} />;
    case 'instant':
      return (
        <SiteInstantField
          projectId={projectId}
          declared={declared}
          usualTime={shape.usualTime}
          {...props<string | null>()}
        />
      );
    case 'ref':
      return projectId && shape.table === 'location' && !many ? (
        <ParentLocationField
          projectId={projectId}
          {...props<string | null>()}
        />
      ) : (
        <RecordField
          table={shape.table}
          projectId={projectId}
          clearable={clearable}
          {...props<string | null>()}
        />
      );
    case 'file': {
      const [kind] = shape.fileKinds;
      const one = props<string | null>();
      if (projectId && many && kind === 'pdf') {
        return <FilesField projectId={projectId} {...props<string[]>()} />;
      }
      if (projectId && !many && kind === 'signature') {
        return <SignatureField {...one} projectId={projectId} />;
      }
      if (projectId && !many && (kind === 'pdf' || kind === 'drawing')) {
        return <PdfField {...one} projectId={projectId} kind={kind} />;
      }
      if (!projectId || kind !== 'photo') {
        break;
      }
      return many ? (
        <PhotosField projectId={projectId} {...props<string[]>()} />
      ) : (
        <PhotosField
          {...one}
          projectId={projectId}
          most={1}
          value={one.value ? [one.value] : []}
          onChange={ids => one.onChange(ids[0] ?? null)}
        />
      );
    }
  }
  throw new Error(`The field ${name} needs an input of its own.`);
}
