export { HomeScreen as default } from '../list/home-screen';
