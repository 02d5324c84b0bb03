import { CameraScreen } from '../screens/camera/CameraScreen';
import { ChecklistItemEditorScreen } from '../screens/checklists/ChecklistItemEditorScreen';
import { ChecklistScreen } from '../screens/checklists/ChecklistScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { StoreListScreen } from '../screens/dashboard/StoreListScreen';
import { VisitListScreen } from '../screens/dashboard/VisitListScreen';
import { FormBuilderScreen } from '../screens/forms/FormBuilderScreen';
import { FormPreviewScreen } from '../screens/forms/FormPreviewScreen';
import { FormsScreen } from '../screens/forms/FormsScreen';
import { FormVersionScreen } from '../screens/forms/FormVersionScreen';
import { FormVersionsScreen } from '../screens/forms/FormVersionsScreen';
import { ImportHistoryScreen } from '../screens/imports/ImportHistoryScreen';
import { ImportResultScreen } from '../screens/imports/ImportResultScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { OrganizationSettingsScreen } from '../screens/organization/OrganizationSettingsScreen';
import { MissionDetailScreen } from '../screens/missions/MissionDetailScreen';
import { MissionOutcomesScreen } from '../screens/missions/MissionOutcomesScreen';
import { MissionsScreen } from '../screens/missions/MissionsScreen';
import { PhantomStockCaseScreen } from '../screens/phantomStock/PhantomStockCaseScreen';
import { PhantomStockScreen } from '../screens/phantomStock/PhantomStockScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { PlanVisitsScreen } from '../screens/plan/PlanVisitsScreen';
import { ProductEditorScreen } from '../screens/products/ProductEditorScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { AssortmentItemEditorScreen } from '../screens/storeGroups/AssortmentItemEditorScreen';
import { AssortmentScreen } from '../screens/storeGroups/AssortmentScreen';
import { GroupStoresScreen } from '../screens/storeGroups/GroupStoresScreen';
import { StoreGroupEditorScreen } from '../screens/storeGroups/StoreGroupEditorScreen';
import { StoreGroupScreen } from '../screens/storeGroups/StoreGroupScreen';
import { StoreGroupsScreen } from '../screens/storeGroups/StoreGroupsScreen';
import { StoreReportScreen } from '../screens/storeReport/StoreReportScreen';
import { StoreEditorScreen } from '../screens/stores/StoreEditorScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import { InviteScreen } from '../screens/team/InviteScreen';
import { TeamMemberScreen } from '../screens/team/TeamMemberScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { UnscoredAnswersScreen } from '../screens/visitReport/UnscoredAnswersScreen';
import { VisitReportScreen } from '../screens/visitReport/VisitReportScreen';

export const supervisorRoutes = {
  tabs: [
    {
      name: 'Dashboard',
      icon: 'view-dashboard-outline',
      getComponent: () => DashboardScreen,
    },
    {
      name: 'Plan',
      icon: 'calendar-month-outline',
      getComponent: () => PlanScreen,
    },
    { name: 'Missions', icon: 'target', getComponent: () => MissionsScreen },
    {
      name: 'Setup',
      icon: 'storefront-outline',
      getComponent: () => SetupScreen,
    },
  ],
  screens: {
    StoreList: () => StoreListScreen,
    VisitList: () => VisitListScreen,
    StoreReport: () => StoreReportScreen,
    VisitReport: () => VisitReportScreen,
    UnscoredAnswers: () => UnscoredAnswersScreen,
    PhantomStock: () => PhantomStockScreen,
    PhantomStockCase: () => PhantomStockCaseScreen,
    Import: () => ImportScreen,
    ImportResult: () => ImportResultScreen,
    ImportHistory: () => ImportHistoryScreen,
    PlanVisits: () => PlanVisitsScreen,
    MissionDetail: () => MissionDetailScreen,
    MissionOutcomes: () => MissionOutcomesScreen,
    Camera: () => CameraScreen,
    PhotoViewer: () => PhotoViewerScreen,
    Forms: () => FormsScreen,
    FormBuilder: () => FormBuilderScreen,
    FormPreview: () => FormPreviewScreen,
    FormVersions: () => FormVersionsScreen,
    FormVersion: () => FormVersionScreen,
    Team: () => TeamScreen,
    Invite: () => InviteScreen,
    TeamMember: () => TeamMemberScreen,
    OrganizationSettings: () => OrganizationSettingsScreen,
    Stores: () => StoresScreen,
    StoreEditor: () => StoreEditorScreen,
    Products: () => ProductsScreen,
    ProductEditor: () => ProductEditorScreen,
    StoreGroups: () => StoreGroupsScreen,
    StoreGroup: () => StoreGroupScreen,
    StoreGroupEditor: () => StoreGroupEditorScreen,
    GroupStores: () => GroupStoresScreen,
    Assortment: () => AssortmentScreen,
    AssortmentItemEditor: () => AssortmentItemEditorScreen,
    Checklist: () => ChecklistScreen,
    PlanogramItemEditor: () => ChecklistItemEditorScreen,
    PopMaterialEditor: () => ChecklistItemEditorScreen,
  },
};
