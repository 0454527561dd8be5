import { createSample } from './builders';

const SENDER = {
  name: 'Boréal Numérique inc.',
  addressLines: ['410, rue des Érables', 'Montréal (Québec) H2X 0A0'],
  email: 'bonjour@boreal.example',
  taxId: 'TPS 000000000 RT0001, TVQ\u00a00000000000 TQ0001',
  currency: 'CAD',
  defaultTaxRate: '5',
  taxName: 'TPS',
  secondTaxName: 'TVQ',
  secondTaxRate: '9.975',
  defaultTerms: `- Les factures sont payables dans les 15 jours.
- Le code source vous appartient dès le paiement final.
- Toute anomalie est corrigée sans frais pendant 60 jours.`,
  paymentDetails: 'Par virement à paiements@boreal.example',
  brandColor: '#1D4FB0',
};

const DELIVERABLES = `# Boutique
- Catalogue avec recherche et filtres
- Panier, paiement par carte et calcul des taxes
- Pages en français et en anglais
# Administration
- Gestion des produits, des stocks et des commandes
- Rapports de ventes à exporter
# Mise en ligne
- Configuration du domaine et de l’hébergement
- Deux heures de formation pour votre équipe`;

/** The figures of a public Quebec contract, with invented names: two taxes on the same base. */
export function createWebContractSample() {
  return createSample({
    sender: SENDER,
    content: {
      title: 'Plateforme de vente en ligne',
      clientName: 'Savonnerie du Fleuve',
      clientContact: 'Élise Tremblay',
      clientAddress: '88, chemin du Quai\nRimouski (Québec) G5L 0A0',
      intro:
        'Vos savons se vendent aujourd’hui au comptoir et par téléphone. Nous vous proposons une boutique en ligne que votre équipe gérera elle-même, livrée à prix fixe.',
      lineItems: [
        {
          description: 'Boutique en ligne et administration, au forfait',
          details: DELIVERABLES,
          unitPrice: 6000_00,
        },
      ],
      installments: [
        { label: 'À la signature', percent: '50' },
        { label: 'À la mise en ligne', percent: '50' },
      ],
    },
    options: { language: 'fr', hasCoverPage: true, hasAcceptanceBlock: true },
    regionCode: 'CA',
  });
}
