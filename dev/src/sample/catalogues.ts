/** The makers and their products are invented. */
export const models = {
  'Helio 3 kW inverter': { manufacturer: 'Helio Power', warrantyMonths: 60 },
  'Helio 5 kW inverter': { manufacturer: 'Helio Power', warrantyMonths: 60 },
  'Arka 10 kW hybrid inverter': { manufacturer: 'Arka Electric', warrantyMonths: 84 },
  'Arka 7.5 HP pump drive': { manufacturer: 'Arka Electric', warrantyMonths: 24 },
  'Tejas 540 W panel': { manufacturer: 'Tejas Modules', warrantyMonths: 144 },
  'Urja 5 kWh battery': { manufacturer: 'Urja Storage', warrantyMonths: 36 },
};

export const parts = {
  'FUSE-15': 'DC fuse, 15 A',
  'MC4-PAIR': 'MC4 connector pair',
  'FAN-80': 'Cooling fan, 80 mm',
  'SPD-600': 'DC surge protector, 600 V',
  'CABLE-4': 'Solar cable, 4 mm², per metre',
  'WIFI-LOG': 'Wi-Fi data logger',
  'INV-5K': 'Exchange inverter, 5 kW',
};
