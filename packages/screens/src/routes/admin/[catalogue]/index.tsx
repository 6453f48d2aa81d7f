import { CatalogueScreen } from '../../../admin/catalogue-screen';
import { forCatalogue } from '../../../admin/for-catalogue';

export default forCatalogue(CatalogueScreen);
