"""Importing a module registers its tasks with Celery."""

import legato.tasks.billing
import legato.tasks.drives
import legato.tasks.pruning
import legato.tasks.sign_in
import legato.tasks.social
