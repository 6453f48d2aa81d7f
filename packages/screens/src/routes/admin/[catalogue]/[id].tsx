import { CatalogueRowScreen } from '../../../admin/catalogue-row-screen';
import { forCatalogue } from '../../../admin/for-catalogue';

export default forCatalogue(CatalogueRowScreen);
