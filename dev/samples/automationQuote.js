import { createSample } from './builders';

const SENDER = {
  name: 'Lucía Ferrer Automatización',
  addressLines: ['Calle del Molino 12, 46003 Valencia'],
  email: 'lucia@ferrer.example',
  taxId: '00000000T',
  currency: 'EUR',
  taxName: 'IVA',
  taxNote: 'Operación no sujeta a IVA.',
  defaultTerms:
    'El uso de API de terceros se factura a precio de coste: unos 0,05 € por búsqueda.',
  paymentDetails: 'Transferencia bancaria\nIBAN ES00 0000 0000 0000 0000 0000',
  brandColor: '#B4470F',
};

/** The figures of a public Spanish quote, with invented names: no tax, and a monthly option. */
export function createAutomationSample() {
  return createSample({
    sender: SENDER,
    content: {
      title: 'Automatización de búsquedas',
      clientName: 'Escuela Monteclaro',
      clientContact: 'Andrés Soler, director',
      clientAddress: 'Avenida del Parque 40, 28016 Madrid',
      intro:
        'Su equipo dedica varias horas a la semana a buscar datos y copiarlos a mano. Esta automatización hace las búsquedas y deja los resultados ordenados en sus hojas de cálculo.',
      lineItems: [
        {
          description: 'Requisitos y configuración del servidor',
          unitPrice: 500_00,
        },
        { description: 'Desarrollo de la automatización', unitPrice: 1200_00 },
        {
          description: 'Integración con hojas de cálculo y almacenamiento',
          unitPrice: 500_00,
        },
        { description: 'Formación del personal y entrega', unitPrice: 200_00 },
        {
          description: 'Soporte y alojamiento',
          unitPrice: 90_00,
          isOptional: true,
          billingPeriod: 'month',
        },
      ],
      installments: [
        { label: 'A la firma', percent: '50' },
        { label: 'A la entrega', percent: '50' },
      ],
      validUntil: '2027-01-24',
    },
    options: {
      design: 'compact',
      documentType: 'quote',
      language: 'es',
      hasAcceptanceBlock: true,
    },
    regionCode: 'ES',
  });
}
