import type { guide as source } from '../en/guide';
import type { Translation } from '../translation';

export const guide: Translation<typeof source> = {
  title: 'Guide',
  stepPosition: 'Étape {{position}} sur {{total}}',
  progress: 'Avancement du guide',
  back: 'Retour',
  next: 'Suivant',
  finish: 'Terminer',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  overview: { title: 'Toutes les étapes', done: 'Fait', review: 'Vérifier et clôturer' },
  image: {
    enlarge: 'Agrandir l’image',
    unavailable: 'Cette image n’est pas encore téléchargée.',
  },
  optionalLabel: '{{label}} (facultatif)',
  missing: {
    photo: 'Ajoutez cette photo pour continuer',
    serial: 'Saisissez ce numéro pour continuer',
    check: 'Cochez cette case pour continuer',
    number: 'Saisissez cette valeur pour continuer',
    note: 'Rédigez cette note pour continuer',
    choice: 'Faites un choix pour continuer',
  },
  notANumber: 'Saisissez un nombre, par exemple 12,6',
  outOfRange: 'Valeur attendue : {{range}}. Vérifiez la mesure.',
  range: {
    between: '{{min}} à {{max}}',
    atLeast: '{{min}} ou plus',
    atMost: '{{max}} ou moins',
  },
  serial: {
    mismatch: 'Le traceur associé porte le numéro de série {{serial}}.',
    useLinked: 'Utiliser son n°',
  },
  device: { label: 'Traceur', missing: 'Ajoutez le traceur pour continuer' },
  photo: {
    title: 'Photo',
    take: 'Prendre une photo',
    add: 'Ajouter',
    retake: 'Refaire',
    gallery: 'Galerie',
    chooseFromGallery: 'Choisir dans la galerie',
    view: 'Voir : {{caption}}',
    saved: 'Ajoutée',
    none: 'Aucune photo n’a été prise.',
    extra: 'Autre photo',
    refused: 'Le serveur a refusé cette photo. Refaites-la pour synchroniser l’intervention.',
    deleteTitle: 'Supprimer la photo ?',
    deleteExtra: 'Elle sera retirée de l’intervention et de son rapport.',
    deleteFromStep: 'Si l’étape exige une photo, vous devrez en prendre une autre.',
    deleteConfirm: 'Supprimer',
  },
  camera: {
    continue: 'Continuer',
    undetermined: {
      title: 'Vos photos font foi',
      message:
        'FirstFix utilise l’appareil photo pour illustrer le rapport. Votre téléphone va demander l’autorisation.',
    },
    denied: {
      title: 'Appareil photo non autorisé',
      message: 'Choisissez une photo déjà prise ou autorisez l’appareil photo dans les réglages.',
    },
  },
};
