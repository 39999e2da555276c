import type { apiErrors as source } from '../en/apiErrors';
import type { Translation } from '../translation';

export const apiErrors: Translation<typeof source> = {
  unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  database_unavailable: 'Le serveur est occupé ou en maintenance. Réessayez dans quelques minutes.',
  server_busy: 'Le serveur est occupé. Réessayez dans un instant.',
  media_store_unavailable: 'Les fichiers du serveur sont inaccessibles. Réessayez plus tard.',
  request_timeout: 'La connexion s’est interrompue. Vérifiez votre réseau et réessayez.',
  internal_error: 'Le serveur a rencontré une erreur. Réessayez, ou prévenez votre bureau.',
  http_error:
    'Le serveur n’a pas compris la demande. Mettez FirstFix à jour ou contactez le bureau.',
  stale_epoch:
    'Le serveur a été restauré depuis une sauvegarde. Ce téléphone renvoie votre travail.',

  invalid_credentials: 'E-mail ou mot de passe incorrect. Vérifiez-les et réessayez.',
  wrong_password: 'Ce n’est pas votre mot de passe actuel.',
  too_many_attempts: 'Trop de tentatives. Réessayez dans 15 minutes.',
  session_expired: 'Votre session a expiré. Reconnectez-vous : votre travail est conservé.',
  unauthorized:
    'Le serveur a refusé votre session. Réessayez, ou déconnectez-vous puis reconnectez-vous.',
  self_install_disabled:
    'L’auto-installation n’est pas activée sur votre compte. Contactez votre fournisseur.',
  forbidden: 'Votre compte ne permet pas cette action. Contactez le bureau.',

  not_found: 'Cet élément n’est plus disponible. Synchronisez, puis contactez le bureau si besoin.',
  invalid_request: 'Le serveur a refusé une saisie. Corrigez-la ou contactez le bureau.',
  unknown_reference:
    'Le serveur ne connaît pas la société, le véhicule, le traceur ou le kit. Contactez le bureau.',
  version_conflict: 'Le bureau a modifié cette intervention. Ouvrez-la pour voir ce qui a changé.',
  order_finished: 'Cette intervention est clôturée ou annulée : son traceur n’est plus modifiable.',
  device_not_linked: 'Ce traceur n’est plus associé à l’intervention. Ajoutez-le de nouveau.',
  gateway_address_missing:
    'Le serveur n’a pas encore d’adresse pour les traceurs. Contactez le bureau.',
  fleet_platform_missing:
    'Cette société n’a plus d’adresse de plateforme de flotte. Contactez le bureau.',
  completion_refused:
    'Le serveur signale un oubli. Ouvrez l’intervention et clôturez-la de nouveau.',
  order_not_synced: 'Le rapport sera disponible une fois l’intervention synchronisée.',
  files_missing:
    'Il manque des photos ou des documents sur le serveur. Ils sont en cours de renvoi.',

  file_too_large: 'Ce fichier est trop lourd pour le serveur. Remplacez-le par un plus léger.',
  unsupported_file_type:
    'Le serveur ne peut pas lire ce fichier. Remplacez-le par un PDF ou une image.',
  checksum_mismatch: 'Ce fichier est arrivé endommagé. Réessayez ou remplacez-le.',
  file_missing: 'Ce fichier n’est plus sur le téléphone et ne peut pas être envoyé. Remplacez-le.',
  download_failed: 'Le serveur n’a pas pu envoyer ce fichier. Réessayez dans un instant.',
  viewer_unavailable:
    'Aucune application ne peut ouvrir ce fichier. Installez-en une, puis réessayez.',
};
