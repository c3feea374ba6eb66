import { ROLES } from '@site-records/domain';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { SubmitBar } from '../../../components/FormScreen';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Waiting } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { CompanyFields } from '../components/CompanyFields';
import { LeftWork } from '../components/LeftWork';
import { useCompanies } from '../hooks/useCompanies';

export function CompaniesScreen() {
  const { companies, currentId, owner, form, ...view } = useCompanies();
  return (
    <Screen
      title="Switch company"
      onBack={view.back}
      bar={
        <Button
          kind="plain"
          icon={Plus}
          label="Create another company"
          onPress={() => view.setCreating(true)}
        />
      }
    >
      {companies.data?.map(({ companyId, name, role, status }) => (
        <RowCard
          key={companyId}
          icon={Building}
          title={name}
          detail={ROLES[role]}
          onPress={
            companyId === currentId
              ? undefined
              : () => view.switchTo.run(companyId)
          }
        >
          {companyId === currentId ? (
            <Pill tone="pass" label="Open now" />
          ) : (
            status === 'invited' && <Pill tone="primary" label="Invitation" />
          )}
        </RowCard>
      )) ?? <Waiting read={companies} />}
      {owner && <LeftWork {...owner} />}
      <Words kind="small" ink="quiet">
        Each company keeps its own records on this device. Unsent work waits
        until you switch back.
      </Words>
      {view.creating && (
        <Sheet
          title="Create company"
          onClose={() => view.setCreating(false)}
          bar={<SubmitBar form={form} label="Create company" />}
        >
          <CompanyFields form={form} />
        </Sheet>
      )}
    </Screen>
  );
}
